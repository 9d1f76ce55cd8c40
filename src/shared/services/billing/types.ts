/** 'unknown' means that nobody could say: keep whatever was last known. */
export type PremiumStatus = 'active' | 'inactive' | 'unknown';

/** 'pending' waits on the store (a parent's approval, a cash payment) and ends in `onChange`. */
type PurchaseResult = 'active' | 'pending' | 'cancelled';

export type DemoOutcome = 'succeeds' | 'fails' | 'cancels';

/** The controls of the browser's demo store, which takes no money. */
interface DemoStore {
  /** What the next `subscribe` does. While it is 'fails', `restore` answers 'unknown'. */
  readonly outcome: DemoOutcome;
  setOutcome(outcome: DemoOutcome): void;
  /** Lets the demo subscription lapse, and tells `onChange` listeners. */
  endSubscription(): void;
}

export interface Billing {
  /** The monthly price as the store writes it. Rejects when the store is unavailable. */
  getPrice(): Promise<string>;
  /** Rejects on failure. */
  subscribe(): Promise<PurchaseResult>;
  /** May ask the seller to sign in to the store, so only for a Restore button. Never rejects. */
  restore(): Promise<PremiumStatus>;
  /** Call at launch and on every return to the app: expiry is not announced. Never rejects. */
  isActive(): Promise<PremiumStatus>;
  /** Renewals, refunds and purchases completed elsewhere. Listen from launch; returns the undo. */
  onChange(listener: (status: PremiumStatus) => void): () => void;
  /** Null on phones. */
  readonly demo: DemoStore | null;
}
