import * as v from 'valibot';

export const TRIAL_MS = 72 * 60 * 60 * 1000;

const timestamp = v.fallback(v.nullable(v.pipe(v.string(), v.isoTimestamp())), null);

export const entitlementSchema = v.object({
  trialStartedAt: timestamp,
  fullUnlock: v.fallback(v.boolean(), false),
  modules: v.fallback(v.array(v.string()), []),
  lastVerifiedAt: timestamp,
  /** The latest time ever seen on the device's clock, in milliseconds. Moving the clock back gains nothing. */
  latestTime: v.fallback(v.pipe(v.number(), v.finite()), 0),
});

export type Entitlement = v.InferOutput<typeof entitlementSchema>;

export type AccessState =
  { kind: 'unlocked' | 'not-started' | 'expired' } | { kind: 'trial'; remainingMs: number };

export const trialEnd = (trialStartedAt: string) => Date.parse(trialStartedAt) + TRIAL_MS;

export function accessAt({ fullUnlock, trialStartedAt, latestTime }: Entitlement, now: number): AccessState {
  if (fullUnlock) return { kind: 'unlocked' };
  if (trialStartedAt === null) return { kind: 'not-started' };
  const remainingMs = trialEnd(trialStartedAt) - Math.max(now, latestTime);
  return remainingMs >= 0 ? { kind: 'trial', remainingMs } : { kind: 'expired' };
}

export const isLocked = ({ kind }: AccessState) => kind === 'not-started' || kind === 'expired';

/** The stores' product id of the one-time purchase that lifts the lock. */
export const FULL_UNLOCK = 'full_unlock';

/** The product ids of the optional modules on sale. */
export const moduleIds: readonly string[] = [];
