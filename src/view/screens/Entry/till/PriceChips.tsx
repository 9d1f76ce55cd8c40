import { useEffect, useState, type ReactNode } from 'react';
import { stockOf } from '../../../../shared/ledger/costing/stock/stock';
import {
  cardsForAmount,
  chipAmount,
  MOST_CHIPS,
  pinnedCards,
} from '../../../../shared/ledger/entry/chips';
import { searchKeyOf } from '../../../../shared/ledger/reports/stock/inventory';
import { prepareStickers } from '../../../../shared/ledger/reports/stock/stickers';
import { paced } from '../../../../shared/services/pace';
import { searchFor } from '../../../../shared/utils/search/search';
import { StockChips } from '../../../elements/forms/StockChips';
import { StockSheet } from '../../../elements/forms/StockSheet';
import { useEntry, useEntryContext, useSheet, useSteps } from '../sheetStore';

function AllNear({ cents, onClose }: { cents: number; onClose: () => void }) {
  const { steps, getValues } = useSheet();
  const context = useEntryContext();
  const find = (typed: string) => {
    const { ledger } = context;
    const { matches } = searchFor(typed);
    const { items } = cardsForAmount(getValues(), context, cents, Infinity);
    return items.flatMap(item =>
      ledger && matches(searchKeyOf(item)) ? stockOf(ledger, item) : [],
    );
  };
  return (
    <StockSheet
      title={`In stock near ${context.money.show(cents)}`}
      find={find}
      onPick={stock => steps.chip(stock.item)}
      onClose={onClose}
    />
  );
}

/** The pinned cards, and those that the amount being typed may be. */
export function PriceChips({ stacked, instead }: { stacked?: boolean; instead?: ReactNode }) {
  const steps = useSteps();
  const context = useEntryContext();
  const { ledger, money } = context;
  const entry = useEntry(all => all);
  const cents = chipAmount(entry, money);
  const [showingAll, setShowingAll] = useState(false);

  useEffect(() => {
    if (ledger) paced(prepareStickers(ledger));
  }, [ledger]);

  const { items = [], more } = cents ? cardsForAmount(entry, context, cents) : {};
  const hint = !ledger
    ? 'Reading stock…'
    : cents
      ? `No card in stock near ${money.show(cents)}`
      : 'Type a price to see the cards in stock at that price';
  return (
    <>
      <StockChips
        pinned={pinnedCards(entry, context)}
        found={items}
        places={MOST_CHIPS}
        hint={hint}
        more={more}
        stacked={stacked}
        instead={instead}
        onShowAll={() => setShowingAll(true)}
        onPick={steps.chip}
      />
      {showingAll && !!cents && <AllNear cents={cents} onClose={() => setShowingAll(false)} />}
    </>
  );
}
