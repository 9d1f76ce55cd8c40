import * as v from 'valibot';
import { roleLabels, type Role } from '../../ledger/exchange/stockList/reading/layouts';
import { withRole, type StockList } from '../../ledger/exchange/stockList/reading/stockList';
import { derivedId } from '../../utils/derivedId';
import { foldText } from '../../utils/text';
import { storedValue } from '../keyValue';

const HEADERS_KEPT = 30;

const schema = v.array(
  v.object({
    header: v.string(),
    /** A column's place, and its role unless it is not used. */
    choices: v.array(
      v.tuple([v.number(), v.nullable(v.picklist(Object.keys(roleLabels) as Role[]))]),
    ),
  }),
);

/** The latest first. */
const stored = storedValue('columnChoices', { check: value => v.parse(schema, value) });

/** The same for every export of an app, even one that writes the day into a header. */
const headerId = ({ columns }: StockList) =>
  derivedId(...columns.map(({ key, title }) => key || foldText(title)));

/** A list with the roles that the seller last chose for its header. */
export async function withRememberedColumns(list: StockList): Promise<StockList> {
  // Without them the seller is only asked again.
  const known = list.header && (await stored.read().catch(() => null));
  const id = headerId(list);
  const choices = known?.find(({ header }) => header === id)?.choices;
  if (!choices) return list;
  const chosen = choices.reduce((last, [at, role]) => withRole(last, at, role ?? undefined), list);
  return { ...chosen, remembered: true };
}

/** Keeps the seller's choices for the next list with this header. With none, it forgets them. */
export async function rememberColumns(list: StockList): Promise<void> {
  if (!list.header) return;
  const id = headerId(list);
  const others = ((await stored.read()) ?? []).filter(({ header }) => header !== id);
  const choices = list.chosen.map((at): [number, Role | null] => [at, list.roles[at] ?? null]);
  const own = choices.length > 0 ? [{ header: id, choices }] : [];
  await stored.write([...own, ...others].slice(0, HEADERS_KEPT));
}
