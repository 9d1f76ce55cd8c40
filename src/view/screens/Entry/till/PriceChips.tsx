import { memo, useCallback, useDeferredValue, useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useMoney } from '../../../../hooks/useLedger';
import { linkableUnits } from '../../../../shared/ledger/changes/transactions';
import type { InventoryItem } from '../../../../shared/ledger/model/records';
import { itemsAtPrice, prepareStickers } from '../../../../shared/ledger/reports/stickers';
import { useAppSelector, useAppStore } from '../../../../shared/redux/hooks';
import { selectLedger, selectPinnedIds } from '../../../../shared/redux/ledger/selectors';
import { paced } from '../../../../shared/services/pace';
import type { DayKey } from '../../../../shared/utils/days';
import { typedCents } from '../../../../shared/utils/typedText';
import { StockChips } from '../../../elements/forms/StockChips';
import type { EntryForm } from '../entryForm';
import { withChip, withoutChip } from '../followCards';
import { StockSheet } from '../StockBrowser';
import { storedStock, useLinking, useWholeLedger } from '../useLinking';

/** More cards than this at one price are behind "Show all". */
const MOST_AT_PRICE = 3;

type Props = EntryForm & { dayKey: DayKey };

const useTyped = ({ form }: Props) =>
  useWatch({ control: form.control, name: ['id', 'amount', 'amountSet', 'links'] });

type Typed = ReturnType<typeof useTyped>;

function AllAtPrice(
  props: Props & { cents: number; onPick: (item: InventoryItem) => void; onClose: () => void },
) {
  const { cents, dayKey, onPick, onClose } = props;
  const linking = useLinking(props, dayKey);
  return (
    <StockSheet
      title={`In stock at ${useMoney().show(cents)}`}
      find={typed => linking.atPrice(cents, typed)}
      onPick={stock => onPick(stock.item)}
      onClose={onClose}
    />
  );
}

/** The cards at the typed price, or else the pinned ones, with those that the sale has linked. */
const Chips = memo(function Row({ typed, ...props }: Props & { typed: Typed }) {
  const { form, change, dayKey } = props;
  const [id, amount, amountSet, links] = typed;
  const store = useAppStore();
  const money = useMoney();
  const ledger = useWholeLedger();
  const pinnedIds = useAppSelector(selectPinnedIds);
  const [showingAll, setShowingAll] = useState(false);
  useEffect(() => {
    if (ledger) paced(prepareStickers(ledger));
  }, [ledger]);

  const onPick = useCallback(
    (item: InventoryItem) => {
      const state = store.getState();
      const values = form.getValues();
      const most = linkableUnits(selectLedger(state), { id: values.id, dayKey }, item.id);
      const pinned = selectPinnedIds(state).includes(item.id);
      change(withChip(values, item, { money, most, pinned }));
    },
    [change, dayKey, form, money, store],
  );
  const onDrop = useCallback(
    (item: InventoryItem) => {
      const pinned = selectPinnedIds(store.getState()).includes(item.id);
      change(withoutChip(form.getValues(), item, pinned));
    },
    [change, form, store],
  );

  const cents = amountSet ? typedCents(money, amount) : undefined;
  const priced = ledger && cents !== undefined ? itemsAtPrice(ledger, cents) : [];
  const pinned = pinnedIds.filter(pin => ledger && linkableUnits(ledger, { id, dayKey }, pin) > 0);
  const taken = [
    ...links.map(link => link.itemId).reverse(),
    ...(ledger ? storedStock(ledger, { id, dayKey }) : []).map(({ item }) => item.id),
  ];
  // A pinned item keeps its place as it is tapped, and what a price finds is always in sight.
  const ids =
    priced.length > 0
      ? [...priced.slice(0, MOST_AT_PRICE).map(item => item.id), ...taken]
      : [...taken.filter(itemId => !pinned.includes(itemId)), ...pinned];
  const chips = [...new Set(ids)].flatMap(itemId => {
    const item = ledger?.items.get(itemId);
    const linked = links.find(link => link.itemId === itemId)?.units;
    return item ? { item, linked, pinned: pinnedIds.includes(itemId) } : [];
  });

  const hint = !ledger
    ? 'Reading stock…'
    : cents === undefined
      ? 'Type a price to see the cards in stock at that price'
      : `No card in stock at ${money.show(cents)}`;
  const more = priced.length > MOST_AT_PRICE;
  return (
    <>
      <StockChips
        chips={chips}
        hint={hint}
        all={more ? { count: priced.length, onPress: () => setShowingAll(true) } : undefined}
        onPick={onPick}
        onDrop={onDrop}
      />
      {showingAll && cents !== undefined && (
        <AllAtPrice {...props} cents={cents} onPick={onPick} onClose={() => setShowingAll(false)} />
      )}
    </>
  );
});

/** The chips follow a key by a frame, so that its digit does not wait for them. */
export function PriceChips(props: Props) {
  return <Chips {...props} typed={useDeferredValue(useTyped(props))} />;
}
