import { createPhoneStore } from './phoneStore';
import type { Billing } from './types';

export const billing: Billing = createPhoneStore();
