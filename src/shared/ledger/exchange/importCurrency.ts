import type { Currency } from '../../utils/money';
import { currencyOf } from '../../utils/moneyText';
import { Refusal } from '../../utils/refusal';
import type { Ledger } from '../model/ledger';
import { hasRecords } from '../reports/hasRecords';
import type { ExportHead } from './exportFile';

interface Books {
  ledger: Ledger;
  currency: Currency;
  /** Files that could not be read, and so may hold amounts. */
  unreadable: readonly string[];
}

/** The file's currency, where an empty ledger is to take it. Any other ledger refuses it. */
export function currencyToAdopt(books: Books, head: ExportHead): Currency | undefined {
  const own = books.currency;
  const code = head.currency ?? own.code;
  const digits = head.currencyDigits ?? (code === own.code ? own : currencyOf(code)).digits;
  if (code === own.code && digits === own.digits) return undefined;
  const empty = books.unreadable.length === 0 && !hasRecords(books.ledger);
  if (empty) return { code, digits };
  const [theirs, ours] = [{ code, digits }, own].map(currency =>
    code === own.code ? `${code} with ${currency.digits} decimals` : currency.code,
  );
  throw new Refusal(
    `This file is in ${theirs}, and this device keeps its books in ${ours}. Amounts in two currencies cannot be merged`,
  );
}
