import { Card } from '../../../design-system/components/Card';
import { Toggle } from '../../../design-system/components/Toggle';
import { Txt } from '../../../design-system/components/Txt';
import { useLedger, useMoney } from '../../../hooks/useLedger';
import type { PriceChange } from '../../../shared/ledger/changes/stock/prices';
import type { ImportChoices } from '../../../shared/ledger/exchange/stockList/choices';
import type {
  CardEdit,
  ListOutcome,
  Recount,
} from '../../../shared/ledger/exchange/stockList/outcome';
import { factNames } from '../../../shared/ledger/exchange/stockList/reference';
import { factColumns } from '../../../shared/ledger/exchange/stockList/sharing';
import type { ImportValues } from '../../../shared/ledger/stockForms/importForm';
import { priceText } from '../../elements/records/cardText';
import { many } from '../../elements/records/countText';
import { Few } from './Few';

interface Props {
  outcome: ListOutcome;
  prices: PriceChange[];
  /** How many items in stock gain a cost. */
  gained: number;
  choices: ImportChoices;
  onChange: (values: Partial<ImportValues>) => void;
}

function countLine({ stock, units, left }: Recount): string {
  const counted = left === units ? '' : ` (${units} when the list was shared)`;
  return `${stock.item.name}: ${stock.left} to ${left}${counted}`;
}

function editText([, from, to]: CardEdit): string {
  const quoted = (text: string | null | undefined) => (text ? `“${text}”` : 'none');
  return factNames
    .filter(name => name in to)
    .map(name => `${factColumns[name][0]} ${quoted(from[name])} to ${quoted(to[name])}`)
    .join(', ');
}

/** How the list differs from the cards that are already here. */
export function ChangesCard({ outcome, prices, gained, choices, onChange }: Props) {
  const money = useMoney();
  const { items } = useLedger();
  const { recounts, edits, buyPrices, notApplied } = outcome;
  const changed =
    gained > 0 || [prices, recounts, edits, buyPrices, notApplied].some(list => list.length > 0);
  if (!changed && outcome.heldCopies === 0) return null;
  return (
    <Card title="What changed">
      {!changed && (
        <Txt shade="inkSoft">Nothing has changed for the cards that are already here.</Txt>
      )}
      {prices.length > 0 && (
        <>
          <Toggle
            label={`Update ${many(prices.length, 'price')}`}
            value={choices.updatePrices}
            onChange={updatePrices => onChange({ updatePrices })}
          />
          <Few
            list={prices}
            line={([id, from, to]) =>
              `${items.get(id)?.name}: ${priceText(from, money)} to ${priceText(to, money)}`
            }
          />
        </>
      )}
      {recounts.length > 0 && (
        <>
          <Toggle
            label={`Apply ${many(recounts.length, 'changed count')}`}
            value={choices.recount}
            onChange={recount => onChange({ recount })}
          />
          <Txt type="small" shade="inkSoft">
            Each is stored as a recount. Copies sold here never come back.
          </Txt>
          <Few list={recounts} line={countLine} />
        </>
      )}
      {edits.length > 0 && (
        <>
          <Txt type="strong">Other details for {many(edits.length, 'item')}</Txt>
          <Few list={edits} line={edit => `${items.get(edit[0])?.name}: ${editText(edit)}`} />
        </>
      )}
      {buyPrices.length > 0 && (
        <>
          <Txt type="strong">
            {many(buyPrices.length, 'new buy price')}, for the copies in stock
          </Txt>
          <Few
            list={buyPrices}
            line={([id, from, to]) =>
              `${items.get(id)?.name}: ${money.show(from)} to ${money.show(to)}`
            }
          />
        </>
      )}
      {gained > 0 && <Txt type="strong">A cost is filled in for {many(gained, 'item')}</Txt>}
      {notApplied.length > 0 && (
        <>
          <Txt type="strong" shade="warningInk">
            Not applied
          </Txt>
          <Few list={notApplied} line={sentence => sentence} />
        </>
      )}
    </Card>
  );
}
