import { entitlementSchema, FULL_UNLOCK } from '@tabbed/core';
import { ACCOUNT_KEY, BEHAVIOUR_KEY, createStandInStore } from '../../platform/billing/standIn';
import { Preference } from '../preference';
import { Purchases } from '../purchases';

let kept, diskIsFull;
const keep = (key, value) => kept.set(key, JSON.stringify(value));
const stored = () => JSON.parse(kept.get('entitlement') ?? '{}').value;

async function launch() {
  const getItem = (key) => kept.get(key) ?? null;
  const storage = {
    getItem: async (key) => getItem(key),
    async setItem(key, value) {
      if (diskIsFull) throw new Error('The disk is full.');
      kept.set(key, value);
    },
  };
  const entitlement = new Preference(storage, 'entitlement', entitlementSchema, () => {});
  await entitlement.load();
  const billing = createStandInStore({ getItem, setItem: (key, value) => void kept.set(key, value) });
  const purchases = new Purchases(billing, entitlement, ['hex_view']);
  purchases.listen();
  await jest.runAllTimersAsync();
  return { purchases, entitlement };
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-01T00:00:00Z') });
  kept = new Map();
  diskIsFull = false;
});
afterEach(() => jest.useRealTimers());

test('modules and the unlock are bought and stored one by one', async () => {
  const { purchases } = await launch();
  await purchases.loadPrices();
  expect(purchases.state.products.map(({ id }) => id)).toEqual([FULL_UNLOCK, 'hex_view']);
  await purchases.buy('hex_view');
  expect(stored()).toMatchObject({ fullUnlock: false, modules: ['hex_view'] });
  await purchases.buy(FULL_UNLOCK);
  await purchases.buy('hex_view');
  expect(stored()).toMatchObject({ fullUnlock: true, modules: ['hex_view'] });
});

test('restoring sets the entitlement from what the account owns, and so can take an unlock away', async () => {
  const { purchases } = await launch();
  keep(ACCOUNT_KEY, { owned: ['hex_view', FULL_UNLOCK] });
  await purchases.restore();
  expect(stored()).toMatchObject({
    fullUnlock: true,
    modules: ['hex_view'],
    lastVerifiedAt: '2027-01-01T00:00:00.000Z',
  });
  keep(ACCOUNT_KEY, { owned: [] });
  await purchases.restore();
  expect(stored()).toMatchObject({ fullUnlock: false, modules: [] });
  expect(purchases.state.report.text).toMatch(/no purchases/);
});

test.each(['unreachable', 'refusing'])(
  'a store that is %s gives an error and changes nothing',
  async (mode) => {
    const { purchases, entitlement } = await launch();
    await purchases.buy(FULL_UNLOCK);
    const before = entitlement.state;
    keep(BEHAVIOUR_KEY, { mode });
    for (const call of [() => purchases.restore(), () => purchases.buy('hex_view')]) {
      await call();
      expect(purchases.state).toMatchObject({ waiting: false, report: { tone: 'error' } });
      expect(entitlement.state).toBe(before);
    }
  },
);

test('closing the store’s sheet is no error', async () => {
  const { purchases } = await launch();
  keep(BEHAVIOUR_KEY, { mode: 'cancelling' });
  await purchases.buy(FULL_UNLOCK);
  expect(purchases.state).toMatchObject({ waiting: false, report: null });
  expect(stored()).toBeUndefined();
});

test('a pending purchase unlocks only when the store completes it', async () => {
  const { purchases, entitlement } = await launch();
  keep(BEHAVIOUR_KEY, { mode: 'pending' });
  await purchases.buy(FULL_UNLOCK);
  expect(purchases.state.report.text).toMatch(/pending/);
  expect(entitlement.state.fullUnlock).toBe(false);
  keep(BEHAVIOUR_KEY, {});
  await launch();
  expect(stored().fullUnlock).toBe(true);
});

test('a purchase that could not be stored stays unfinished, and arrives at the next launch', async () => {
  const { purchases } = await launch();
  diskIsFull = true;
  await purchases.buy(FULL_UNLOCK);
  expect(purchases.state.report.text).toMatch(/could not be recorded/);
  diskIsFull = false;
  await launch();
  expect(stored().fullUnlock).toBe(true);
});

test('a purchase that completes after Cancel counts', async () => {
  const { purchases } = await launch();
  keep(BEHAVIOUR_KEY, { delayMs: 5000 });
  void purchases.buy(FULL_UNLOCK);
  expect(purchases.state.waiting).toBe(true);
  purchases.cancel();
  expect(purchases.state.waiting).toBe(false);
  await jest.runAllTimersAsync();
  expect(stored().fullUnlock).toBe(true);
});

test('a cancelled restore changes nothing', async () => {
  const { purchases } = await launch();
  await purchases.buy(FULL_UNLOCK);
  keep(ACCOUNT_KEY, { owned: [] });
  keep(BEHAVIOUR_KEY, { delayMs: 5000 });
  void purchases.restore();
  purchases.cancel();
  await jest.runAllTimersAsync();
  expect(stored().fullUnlock).toBe(true);
});
