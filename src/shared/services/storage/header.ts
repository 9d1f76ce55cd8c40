import range from 'lodash-es/range';
import { NEWEST_FORMAT } from '../../ledger/model/formats';
import type { Currency } from '../../utils/money';
import { currencyOf } from '../../utils/moneyText';
import { Refusal } from '../../utils/refusal';
import type { Folder } from './folder.types';
import { HEADER_FILE, isHeader, type Header } from './layout';
import { lineOf, readLines } from './lines';

/** Records exist, and nothing that is stored says what their amounts are in. */
export class CurrencyLost extends Refusal {}

/** What else is known of the currency. Neither counts against a header that is whole. */
export interface CurrencyHints {
  /** The copy that is kept with the settings. */
  spare?: Currency | null;
  /** The seller's answer, after `CurrencyLost`. */
  chosen?: Currency;
}

/** The header file's last line, which is the one that counts, and whether it is whole. */
function lastHeader(text: string | null) {
  const line = text?.split('\n').findLast(Boolean) ?? '';
  return { line, whole: readLines(line, isHeader).values[0] };
}

/** What a torn line still says in full. */
function currencyIn(line: string): Currency | undefined {
  const [, code, digits] = /"code":"([A-Z]{3})"(?:,"digits":(\d))?/.exec(line) ?? [];
  if (!code) return undefined;
  return digits ? { code, digits: Number(digits) } : currencyOf(code);
}

/** The header of records whose own is torn or gone. The currency is recovered, never guessed. */
function recoveredHeader(text: string | null, { spare, chosen }: CurrencyHints): Header {
  const { line } = lastHeader(text);
  const earlier = readLines(text, isHeader).values.at(-1);
  const format = Number(/"format":(\d+),/.exec(line)?.[1] ?? earlier?.format ?? NEWEST_FORMAT);
  // A kill can cut short a line that only raises the format.
  const repeatsEarlier =
    earlier &&
    range(earlier.format, NEWEST_FORMAT + 1).some(each =>
      lineOf({ format: each, currency: earlier.currency }).startsWith(`\n${line}`),
    );
  const named = repeatsEarlier ? undefined : currencyIn(line);
  // A torn line may be an import's change of currency that never took effect.
  const disputed = named && named.code !== (spare ?? earlier?.currency ?? named).code;
  const known = spare ?? (repeatsEarlier ? earlier.currency : named);
  const currency = chosen ?? (disputed ? undefined : known);
  if (!currency) throw new CurrencyLost('The currency of these records could not be read');
  return { format: Math.max(format, earlier?.format ?? 1), currency };
}

/** Only a ledger with nothing in it gets a new header. One whose header is torn gets it again. */
export async function openHeader(
  folder: Folder,
  newCurrency: () => Currency,
  hints: CurrencyHints,
): Promise<Header> {
  const text = await folder.read(HEADER_FILE);
  const { whole } = lastHeader(text);
  if (!whole && (await folder.list()).every(name => name === HEADER_FILE)) {
    return writeHeader(folder, newCurrency()).catch(() => {
      throw new Refusal('The device could not store a new ledger. Free some space, then retry');
    });
  }
  const header = whole ?? recoveredHeader(text, hints);
  if (header.format > NEWEST_FORMAT) {
    throw new Refusal('These records were saved by a newer version. Update the app to open them');
  }
  // On a full disk the records open all the same, and the next launch mends it.
  return whole ?? writeHeader(folder, header.currency).catch(() => header);
}

export async function writeHeader(folder: Folder, currency: Currency): Promise<Header> {
  const header = { format: NEWEST_FORMAT, currency };
  await folder.append(HEADER_FILE, lineOf(header));
  return header;
}
