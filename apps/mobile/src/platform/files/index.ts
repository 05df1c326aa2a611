import { createPhoneFiles } from './phone/phoneFiles';
import type { Files } from './types';

export const files: Files = createPhoneFiles();
