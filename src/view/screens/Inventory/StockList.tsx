import FileUp from 'lucide-react-native/icons/file-up';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import Sliders from 'lucide-react-native/icons/sliders-horizontal';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Blank } from '../../../design-system/components/Blank';
import { Button, IconButton } from '../../../design-system/components/Button';
import { SearchBox } from '../../../design-system/components/SearchBox';
import { flow, useLayout } from '../../../design-system/layout';
import { space } from '../../../design-system/tokens/space';
import { useLedger, useToday } from '../../../hooks/useLedger';
import { useOpenNew } from '../../../hooks/useOpenNew';
import { useTrailing } from '../../../hooks/useTrailing';
import { useAppNavigation } from '../../../navigation/routes';
import type { Stock } from '../../../shared/ledger/costing/stock/stock';
import { listStock, type StockView } from '../../../shared/ledger/reports/stock/inventory';
import { stockTasks } from '../../../shared/redux/work/tasks';
import { LongList, type LongListRef } from '../../elements/shell/LongList';
import { ScreenScroll, useScrollPadding } from '../../elements/shell/Screen';
import { WorkProgress } from '../../elements/shell/WorkProgress';
import { StockControls } from './StockControls';
import { StockRow } from './StockRow';
import { useJustSaved } from './useJustSaved';

const unfiltered = { filter: 'all', query: '' } as const;

export function NoStock() {
  const navigation = useAppNavigation();
  const open = useOpenNew();
  return (
    <ScreenScroll>
      <WorkProgress of={stockTasks} />
      <Blank glyph={Layers} hint="No cards yet — tap Add card">
        <Button label="Add card" glyph={Plus} onPress={open.item} />
        <Button
          label="Import cards"
          variant="outline"
          glyph={FileUp}
          onPress={() => navigation.navigate('ImportCards')}
        />
      </Blank>
    </ScreenScroll>
  );
}

export function StockList(props: { selectedId?: string; onOpen: (id: string) => void }) {
  const ledger = useLedger();
  const today = useToday();
  const { margin } = useLayout();
  const list = useRef<LongListRef<Stock>>(null);
  const [view, setView] = useState<StockView>({ ...unfiltered, sort: 'name' });
  const [unfolded, setUnfolded] = useState(false);
  const shown = useTrailing(view);
  const sorted = listStock(ledger, { ...shown, today });
  const filtered = view.filter !== 'all' || view.query !== '';
  const { rows, markedId, unmark } = useJustSaved(sorted, {
    list,
    current: shown === view,
    unfilter: filtered ? () => setView({ ...view, ...unfiltered }) : undefined,
  });

  function change(next: StockView) {
    setView(next);
    unmark();
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function toggleFold() {
    setUnfolded(!unfolded);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const selectedId = props.selectedId ?? markedId;
  return (
    <>
      <View style={[styles.bar, { marginHorizontal: margin }]}>
        <View style={flow.fill}>
          <SearchBox
            label="Search inventory"
            placeholder="Name, set, number, notes"
            value={view.query}
            onChange={query => change({ ...view, query })}
          />
        </View>
        <IconButton
          label="Sort and more"
          glyph={Sliders}
          look={unfolded ? 'blue' : 'well'}
          aria-expanded={unfolded}
          onPress={toggleFold}
        />
      </View>
      <LongList
        ref={list}
        data={rows}
        extraData={selectedId}
        keyExtractor={stock => stock.item.id}
        contentContainerStyle={[useScrollPadding(), styles.list]}
        ListHeaderComponent={
          <StockControls view={view} onChange={change} rows={sorted} unfolded={unfolded} />
        }
        ListEmptyComponent={
          <Blank glyph={Layers} hint="No cards match">
            <Button
              label="Show all"
              variant="outline"
              onPress={() => change({ ...view, ...unfiltered })}
            />
          </Blank>
        }
        renderItem={({ item: stock }) => (
          <View style={styles.row}>
            <StockRow stock={stock} selected={stock.item.id === selectedId} onOpen={props.onOpen} />
          </View>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { ...flow.row, marginTop: space.sm, marginBottom: space.xs },
  list: { paddingTop: 0 },
  row: { paddingBottom: space.xs },
});
