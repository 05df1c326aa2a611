import { ACCOUNT_KEY, BEHAVIOUR_KEY, createStandInStore } from '../standIn';

let stored: Map<string, string>;

beforeEach(() => {
  stored = new Map();
});
afterEach(() => jest.useRealTimers());

const behave = (behaviour: object) => stored.set(BEHAVIOUR_KEY, JSON.stringify(behaviour));

function launch(handler = jest.fn(async () => {})) {
  const store = createStandInStore({
    getItem: (key) => stored.get(key) ?? null,
    setItem: (key, value) => void stored.set(key, value),
  });
  store.listen(handler);
  return { store, handler };
}

it('says that it is a test store, and prices what it is asked for', async () => {
  const { store } = launch();
  expect(store.label).toBe('Test store: nothing is charged');
  expect(await store.getProducts(['full_unlock'])).toEqual([
    { id: 'full_unlock', title: 'Full Unlock', price: '$0.00' },
  ]);
});

it('delivers a purchase once, and restores it after a restart', async () => {
  const first = launch();
  expect(await first.store.purchase('unlock')).toEqual({ outcome: 'purchased' });
  expect(first.handler.mock.calls).toEqual([['unlock']]);
  const second = launch();
  expect(await second.store.restore()).toEqual(['unlock']);
  expect(second.handler).not.toHaveBeenCalled();
});

it.each([
  ['unreachable', /could not be reached/],
  ['refusing', /refused/],
])('sells and restores nothing while %s', async (mode, message) => {
  behave({ mode });
  const { store, handler } = launch();
  expect(await store.purchase('unlock')).toEqual({
    outcome: 'failed',
    message: expect.stringMatching(message),
  });
  await expect(store.restore()).rejects.toThrow(message);
  behave({});
  expect(await store.restore()).toEqual([]);
  expect(handler).not.toHaveBeenCalled();
});

it('can be cancelled', async () => {
  behave({ mode: 'cancelling' });
  expect(await launch().store.purchase('unlock')).toEqual({ outcome: 'cancelled' });
});

it('can be slow', async () => {
  jest.useFakeTimers();
  behave({ delayMs: 3000 });
  const { store, handler } = launch();
  void store.purchase('unlock');
  await jest.advanceTimersByTimeAsync(2999);
  expect(handler).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(handler).toHaveBeenCalledWith('unlock');
});

it('completes a pending purchase at the next working launch', async () => {
  behave({ mode: 'pending' });
  const { store } = launch();
  expect([await store.purchase('unlock'), await store.restore()]).toEqual([{ outcome: 'pending' }, []]);
  behave({});
  expect(launch().handler).toHaveBeenCalledWith('unlock');
});

it('delivers again a purchase that the app could not store', async () => {
  const { store } = launch(jest.fn().mockRejectedValue(new Error('disk full')));
  expect(await store.purchase('unlock')).toMatchObject({ outcome: 'failed' });
  expect(launch().handler).toHaveBeenCalledWith('unlock');
});

it.each(['{', '{"owned":7}', 'null'])('starts with nothing owned when the account is %s', async (garbage) => {
  stored.set(ACCOUNT_KEY, garbage);
  expect(await launch().store.restore()).toEqual([]);
});
