import intersectionBy from 'lodash-es/intersectionBy';
import Layers from 'lucide-react-native/icons/layers';
import { useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../design-system/components/Button';
import { Notice } from '../../../design-system/components/Notice';
import { flow } from '../../../design-system/layout';
import { useLedger } from '../../../hooks/useLedger';
import { useSave } from '../../../hooks/useSave';
import { linkCopies, unlinkCard } from '../../../shared/ledger/changes/missingCosts';
import { stockOf } from '../../../shared/ledger/costing/stock';
import { linkedLinesOf } from '../../../shared/ledger/model/lines';
import type { InventoryItem, Order } from '../../../shared/ledger/model/records';
import { suggestStock } from '../../../shared/ledger/reports/inventory';
import { copiesToLink, likelyStock } from '../../../shared/ledger/reports/needsCost';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { commitWithStock } from '../../../shared/redux/ledger/commit';
import { selectPinnedIds } from '../../../shared/redux/ledger/selectors';
import { showToast } from '../../../shared/redux/session/toastSlice';
import { StockChips } from '../../elements/forms/StockChips';
import { StockSheet } from '../Entry/StockBrowser';

const MOST_CHIPS = 6;

/** A stored sale's stock chips. A tap links the card at once, and the toast offers Undo. */
export function SaleStock({ sale }: { sale: Order }) {
  const dispatch = useAppDispatch();
  const ledger = useLedger();
  const pinnedIds = useAppSelector(selectPinnedIds);
  const { save, failure } = useSave();
  const [browsing, setBrowsing] = useState<'likely' | 'all'>();
  const likely = useMemo(() => likelyStock(ledger, sale, pinnedIds), [ledger, sale, pinnedIds]);
  const find = useCallback(
    (typed: string) => {
      const matches = suggestStock(ledger, typed);
      return browsing === 'all' ? matches : intersectionBy(likely, matches, stock => stock.item.id);
    },
    [browsing, ledger, likely],
  );

  const store = (message: string, build: Parameters<typeof commitWithStock>[0]) =>
    save(async () => dispatch(showToast(message, await dispatch(commitWithStock(build)))));

  function link(item: InventoryItem) {
    // With none left, one is asked for, and the refusal says so.
    const units =
      copiesToLink(ledger, sale, stockOf(ledger, item), pinnedIds.includes(item.id)) || 1;
    store(`Linked ${units > 1 ? `${units} × ` : ''}${item.name}`, (now, moment) =>
      linkCopies(now, sale, { itemId: item.id, units }, moment),
    );
  }

  const unlink = ({ id, name }: InventoryItem) =>
    store(`Took off ${name}`, (now, moment) => unlinkCard(now, sale, id, moment));

  const linked = linkedLinesOf(ledger, sale).flatMap(({ itemId, units }) => {
    const item = ledger.items.get(itemId);
    return item ? { item, linked: units } : [];
  });
  const offered = likely.filter(({ item }) => !linked.some(chip => chip.item.id === item.id));
  const cut = offered.length > MOST_CHIPS;
  return (
    <>
      <View style={flow.row}>
        <View style={flow.fill}>
          <StockChips
            chips={[...offered.slice(0, MOST_CHIPS).map(({ item }) => ({ item })), ...linked]}
            all={cut ? { count: likely.length, onPress: () => setBrowsing('likely') } : undefined}
            hint="No card in stock has this price"
            onPick={link}
            onDrop={unlink}
          />
        </View>
        <IconButton
          label="Browse stock"
          glyph={Layers}
          shade="link"
          onPress={() => setBrowsing('all')}
        />
      </View>
      {failure !== undefined && <Notice tone="danger" message={failure} />}
      {browsing && (
        <StockSheet
          title={browsing === 'all' ? 'Browse stock' : 'Likely cards'}
          find={find}
          onPick={({ item }) => link(item)}
          onClose={() => setBrowsing(undefined)}
        />
      )}
    </>
  );
}
