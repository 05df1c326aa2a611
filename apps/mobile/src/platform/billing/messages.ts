export const STORE_UNREACHABLE = 'The store could not be reached. Check your connection and try again.';

export const NOT_RECORDED =
  'The purchase went through, but could not be recorded on this device. Use Restore Purchases to try again.';

export const storeRefused = (reason: string) => `The store refused the request: ${reason}`;
