export interface Product {
  id: string;
  title: string;
  /** As the store shows it, with its currency. */
  price: string;
}

export type PurchaseResult =
  /** The listener has already stored it. Buying what is already owned ends here too. */
  | { outcome: 'purchased' }
  | { outcome: 'cancelled' }
  /** Waiting for a payment or a parent's approval. The listener hears when it completes, maybe at a later launch. */
  | { outcome: 'pending' }
  /** The message is a sentence for the user that names the cause. */
  | { outcome: 'failed'; message: string };

/**
 * Stores the entitlement for a paid product. The store is told that the purchase was delivered only once this
 * resolves; if it rejects, the purchase comes again at the next launch. It may hear of one product many times.
 */
export type PurchaseHandler = (productId: string) => Promise<void>;

/** One-time purchases. `getProducts` and `restore` reject with an `Error` whose message is for the user. */
export interface Billing {
  /** A notice to show beside prices. Null for a real store. */
  readonly label: string | null;
  /**
   * Call once at launch, before `purchase`. Every completed purchase reaches `handler`: those made now, those
   * whose caller stopped waiting, and those left unfinished by an earlier run. Returns a function that stops it.
   */
  listen(handler: PurchaseHandler): () => void;
  /** Leaves out ids that the store doesn't sell. */
  getProducts(ids: readonly string[]): Promise<Product[]>;
  /** Never rejects. */
  purchase(id: string): Promise<PurchaseResult>;
  /** The ids of all products that the account owns. */
  restore(): Promise<string[]>;
}
