import * as v from 'valibot';
import { accessAt, entitlementSchema, isLocked } from '../entitlement';

const HOUR = 3_600_000;
const start = Date.parse('2027-01-01T00:00:00Z');
const trial = { trialStartedAt: '2027-01-01T00:00:00.000Z' };

test.each([
  ['a fresh install', {}, start, 'not-started', true],
  ['the start of the trial', trial, start, 'trial', false],
  ['exactly 72 hours', trial, start + 72 * HOUR, 'trial', false],
  ['a millisecond later', trial, start + 72 * HOUR + 1, 'expired', true],
  ['a clock moved back after the end', { ...trial, latestTime: start + 73 * HOUR }, start, 'expired', true],
  ['an unlock with no trial', { fullUnlock: true }, start, 'unlocked', false],
  ['an unlock after the end', { ...trial, fullUnlock: true }, start + 99 * HOUR, 'unlocked', false],
  ['a module alone', { modules: ['hex'] }, start, 'not-started', true],
  ['damaged values', { trialStartedAt: 'soon', fullUnlock: 'yes' }, start, 'not-started', true],
])('%s', (_, stored, now, kind, locked) => {
  const status = accessAt(v.parse(entitlementSchema, stored), now);
  expect([status.kind, isLocked(status)]).toEqual([kind, locked]);
});

test('moving the clock back gives no time back', () => {
  const entitlement = v.parse(entitlementSchema, { ...trial, latestTime: start + 70 * HOUR });
  expect(accessAt(entitlement, start - 500 * HOUR)).toEqual({ kind: 'trial', remainingMs: 2 * HOUR });
});
