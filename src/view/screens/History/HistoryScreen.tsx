import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Blank } from '../../../design-system/components/Blank';
import { IconButton } from '../../../design-system/components/Button';
import { Choices } from '../../../design-system/components/Choices';
import { SearchBox } from '../../../design-system/components/SearchBox';
import { Heading } from '../../../design-system/components/Txt';
import { flow, useLayout } from '../../../design-system/layout';
import { space } from '../../../design-system/tokens/space';
import { useTrailing } from '../../../hooks/useTrailing';
import { useAppNavigation } from '../../../navigation/routes';
import { findTransaction } from '../../../shared/ledger/model/lookup';
import { kindLabels, type Kind, type TransactionRef } from '../../../shared/ledger/model/records';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { indexHistory } from '../../../shared/redux/ledger/history';
import { selectLedger } from '../../../shared/redux/ledger/selectors';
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

/** The list is drawn before search is readied. */
const INDEX_DELAY_MS = 600;

export function HistoryScreen() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { tablet, margin } = useLayout();
  const [kind, setKind] = useState<Kind>('sale');
  const [query, setQuery] = useState('');
  const [shown, setShown] = useState<TransactionRef>();
  // An edit can turn a buy-in into a trade-in.
  const shownKind = useAppSelector(
    state => shown && findTransaction(selectLedger(state), shown)?.kind,
  );
  // The letter shows at once, and the results follow.
  const searched = useTrailing(query);
  useEffect(markInteraction, [query]);

  useEffect(() => {
    const timer = setTimeout(() => dispatch(indexHistory()), INDEX_DELAY_MS);
    return () => clearTimeout(timer);
  }, [dispatch]);

  function showKind(next: Kind) {
    if (next !== kind) setShown(undefined);
    setKind(next);
  }

  const list = (
    <>
      <View style={{ gap: space.sm, marginHorizontal: margin, marginTop: space.md }}>
        <Choices label="Kind" look="segments" choices={segments} value={kind} onChange={showKind} />
        <SearchBox
          label="Search"
          placeholder="Search names, methods, notes"
          value={query}
          onChange={setQuery}
        />
      </View>
      <View style={flow.fill}>
        <HistoryList
          kind={kind}
          query={searched}
          onClearSearch={setQuery}
          selectedId={tablet ? shown?.id : undefined}
          onOpen={tablet ? setShown : undefined}
        />
      </View>
    </>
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
      <Panes
        list={list}
        detail={
          shown ? (
            <>
              <View style={{ marginHorizontal: margin + space.xs, marginTop: space.md }}>
                <Heading>{kindLabels[shownKind ?? kind]}</Heading>
              </View>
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
