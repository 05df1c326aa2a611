import { createStandInStore } from './standIn';
import type { Billing } from './types';

/** The desktop edition has no store. */
export const billing: Billing = createStandInStore(localStorage);
