import { useIsFocused } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Blank } from '../../../design-system/components/Blank';
import { IconButton } from '../../../design-system/components/Button';
import { Choices } from '../../../design-system/components/Choices';
import { SearchBox } from '../../../design-system/components/SearchBox';
import { Heading } from '../../../design-system/components/Txt';
import { flow, useLayout } from '../../../design-system/layout';
import { space } from '../../../design-system/tokens/space';
import { useTrailing } from '../../../hooks/useTrailing';
import { useAppNavigation } from '../../../navigation/routes';
import { kindLabels, type Kind, type TransactionRef } from '../../../shared/ledger/model/records';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { indexHistory } from '../../../shared/redux/ledger/history';
import { markInteraction } from '../../../shared/services/pace';
import { ShowProfitButton } from '../../elements/records/ProfitCover';
import { Panes } from '../../elements/shell/Panes';
import { Screen, ScreenScroll } from '../../elements/shell/Screen';
import { RecordPane } from '../Record/RecordPane';
import { HistoryList } from './HistoryList';

const segments = [
  { value: 'sale', label: 'Orders' },
  { value: 'buyin', label: 'Buy-ins' },
  { value: 'tradein', label: 'Trade-ins' },
] as const;

/** The list is drawn before the days that have changed are readied for search. */
const INDEX_DELAY_MS = 600;

export function HistoryScreen() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { tablet, low, margin, textScale } = useLayout();
  const [kind, setKind] = useState<Kind>('sale');
  const [query, setQuery] = useState('');
  const [shown, setShown] = useState<TransactionRef>();
  // The letter shows at once, and the results follow.
  const searched = useTrailing(query);
  useEffect(markInteraction, [query]);

  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) return;
    const timer = setTimeout(() => dispatch(indexHistory()), INDEX_DELAY_MS);
    return () => clearTimeout(timer);
  }, [dispatch, focused]);

  function showKind(next: Kind) {
    if (next !== kind) setShown(undefined);
    setKind(next);
  }

  // Where there is width, the controls share one row over both panes.
  const inRow = (tablet || low) && textScale < 1.5;
  const controls = (
    <View
      style={[
        styles.controls,
        inRow && flow.row,
        { marginHorizontal: margin, marginTop: low ? space.sm : space.md },
      ]}
    >
      <View style={inRow && flow.fill}>
        <Choices label="Kind" look="segments" choices={segments} value={kind} onChange={showKind} />
      </View>
      <View style={inRow && flow.fill}>
        <SearchBox
          label="Search"
          placeholder="Name, method or note"
          value={query}
          onChange={setQuery}
        />
      </View>
    </View>
  );
  const list = (
    <HistoryList
      kind={kind}
      query={searched}
      onClearSearch={setQuery}
      selectedId={tablet ? shown?.id : undefined}
      onOpen={tablet ? setShown : undefined}
    />
  );
  return (
    <Screen
      wide
      title="History"
      actions={
        <>
          <ShowProfitButton />
          <IconButton
            label="Calendar"
            glyph={CalendarDays}
            onPress={() => navigation.navigate('Calendar')}
          />
        </>
      }
    >
      {controls}
      <Panes
        list={list}
        detail={
          shown ? (
            <>
              {!low && (
                <View style={{ marginHorizontal: margin + space.xs, marginTop: space.md }}>
                  <Heading>{kindLabels[kind]}</Heading>
                </View>
              )}
              <RecordPane
                key={shown.id}
                id={shown.id}
                dayKey={shown.dayKey}
                onDeleted={() => setShown(undefined)}
              />
            </>
          ) : (
            <ScreenScroll>
              <Blank
                glyph={ReceiptText}
                hint={`Tap a ${kindLabels[kind].toLowerCase()} to see it here`}
              />
            </ScreenScroll>
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ controls: { gap: space.sm } });
