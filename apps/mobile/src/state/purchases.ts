import { FULL_UNLOCK, messageOf, moduleIds, type Entitlement } from '@tabbed/core';
import type { Billing, Product, PurchaseResult } from '../platform/billing/types';
import type { Notice } from './notices';
import type { Preference } from './preference';
import { Store } from './store';

const info = (text: string): Notice => ({ tone: 'info', text });
const failure = (error: unknown): Notice => ({ tone: 'error', text: messageOf(error) });

const THANKS = info('Thank you. The purchase is complete.');

function reportOf(result: PurchaseResult): Notice | null {
  if (result.outcome === 'failed') return failure(result.message);
  const pending = info('The purchase is pending. It takes effect as soon as the store completes it.');
  return { purchased: THANKS, pending, cancelled: null }[result.outcome];
}

interface PurchasesState {
  /** Null until the store has answered. */
  products: readonly Product[] | null;
  /** A purchase or a restore is under way, and the user is waiting for it. */
  waiting: boolean;
  /** How the last call ended. */
  report: Notice | null;
}

/** Buying and restoring. Nothing here rejects, and a failure leaves the entitlement as it was. */
export class Purchases extends Store<PurchasesState> {
  /** Products that the store has delivered since launch, in order. */
  private readonly delivered: string[] = [];
  /** Counts waits and cancellations, so that an abandoned call can tell. */
  private turn = 0;

  constructor(
    private readonly billing: Billing,
    private readonly entitlement: Preference<Entitlement>,
    readonly modules = moduleIds,
  ) {
    super({ products: null, waiting: false, report: null });
  }

  /** Call once, after the entitlement has loaded. Purchases count whether or not anyone still waits for them. */
  listen(): void {
    this.billing.listen(async (id) => {
      this.delivered.push(id);
      const { fullUnlock, modules } = this.entitlement.state;
      await this.own([...(fullUnlock ? [FULL_UNLOCK] : []), ...modules, id]);
      this.set({ report: THANKS });
    });
  }

  async loadPrices(): Promise<void> {
    const { turn } = this;
    if (!this.state.waiting) this.set({ report: null });
    try {
      this.set({ products: await this.billing.getProducts([FULL_UNLOCK, ...this.modules]) });
    } catch (error) {
      this.set({ products: this.state.products ?? [] });
      const action = { title: 'Try again', run: () => void this.loadPrices() };
      if (turn === this.turn && !this.state.waiting) this.set({ report: { ...failure(error), action } });
    }
  }

  buy(id: string): Promise<void> {
    return this.wait(async () => reportOf(await this.billing.purchase(id)));
  }

  restore(): Promise<void> {
    return this.wait(async (abandoned) => {
      const known = this.delivered.length;
      const owned = await this.billing.restore();
      if (abandoned()) return null;
      // The store may have drawn up its list before a purchase that has arrived since.
      const ids = [...owned, ...this.delivered.slice(known)];
      await this.own(ids);
      return info(
        ids.length > 0 ? 'Your purchases are restored.' : 'This account has no purchases to restore.',
      );
    });
  }

  /** Stops waiting. The store can't be told, so a purchase may still complete. */
  cancel(): void {
    this.turn++;
    this.set({ waiting: false });
  }

  private async wait(call: (abandoned: () => boolean) => Promise<Notice | null>): Promise<void> {
    if (this.state.waiting) return;
    const turn = ++this.turn;
    const abandoned = () => turn !== this.turn;
    this.set({ waiting: true, report: null });
    const report = await call(abandoned).catch(failure);
    if (!abandoned()) this.set({ waiting: false, report });
  }

  /** Resolves once it is stored. */
  private own(ids: readonly string[]): Promise<void> {
    this.entitlement.set({
      fullUnlock: ids.includes(FULL_UNLOCK),
      modules: [...new Set(ids)].filter((id) => id !== FULL_UNLOCK),
      lastVerifiedAt: new Date().toISOString(),
    });
    return this.entitlement.store();
  }
}
