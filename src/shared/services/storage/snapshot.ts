import type { Mend } from '../../ledger/changes/stock/oldRestocks';
import { emptyLedger, type Ledger } from '../../ledger/model/ledger';
import type { Currency } from '../../utils/money';

/** What the store knows at one moment. */
export interface LedgerSnapshot {
  ledger: Ledger;
  currency: Currency;
  /** Every file has been tried. */
  loaded: boolean;
  /** What could not be read. While this is not empty, the ledger is partial. */
  unreadable: string[];
  damagedLines: number;
  damagedFiles: string[];
  /** Set in the launch that took format 1's restocks out of their deals. */
  mended?: Mend[];
}

export const unopened: LedgerSnapshot = {
  ledger: emptyLedger,
  currency: { code: 'USD', digits: 2 },
  loaded: false,
  unreadable: [],
  damagedLines: 0,
  damagedFiles: [],
};
