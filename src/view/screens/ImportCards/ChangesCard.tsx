import { Card } from '../../../design-system/components/Card';
import { Toggle } from '../../../design-system/components/Toggle';
import { Txt } from '../../../design-system/components/Txt';
import { useLedger, useMoney } from '../../../hooks/useLedger';
import type { ImportChoices } from '../../../shared/ledger/exchange/stockList/importing';
import type { ListMatch } from '../../../shared/ledger/exchange/stockList/match';
import { priceText } from '../../elements/records/cardText';
import { many } from '../../elements/records/countText';
import { Few } from './Few';

type Choices = Omit<ImportChoices, 'costRule'>;

interface Props {
  match: ListMatch;
  /** How many items in stock gain a cost. */
  gained: number;
  choices: Choices;
  onChange: (choices: Choices) => void;
}

/** How the list differs from the cards that are already here. */
export function ChangesCard({ match, gained, choices, onChange }: Props) {
  const money = useMoney();
  const { items } = useLedger();
  const { prices, recounts, removed } = match;
  const changed = prices.length + recounts.length + removed.length + gained > 0;
  if (!changed && match.heldCopies === 0) return null;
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
            onChange={updatePrices => onChange({ ...choices, updatePrices })}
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
            onChange={recount => onChange({ ...choices, recount })}
          />
          <Txt type="small" shade="inkSoft">
            Each is stored as a recount. Copies sold here never come back.
          </Txt>
          <Few
            list={recounts}
            line={({ stock, units }) => `${stock.item.name}: ${stock.left} to ${units}`}
          />
        </>
      )}
      {gained > 0 && <Txt type="strong">A cost is filled in for {many(gained, 'item')}</Txt>}
      {removed.length > 0 && (
        <>
          <Txt type="strong">
            Deleted or changed here, so not added again: {many(removed.length, 'item')}
          </Txt>
          <Few list={removed} line={name => name} />
        </>
      )}
    </Card>
  );
}
