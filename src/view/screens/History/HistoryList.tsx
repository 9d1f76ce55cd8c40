import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Blank } from '../../../design-system/components/Blank';
import { Button } from '../../../design-system/components/Button';
import { space } from '../../../design-system/tokens/space';
import { useHistoryReady, useLedger } from '../../../hooks/useLedger';
import type { Kind, TransactionRef } from '../../../shared/ledger/model/records';
import type { Listed } from '../../../shared/ledger/reports/dayRecords';
import { historyPage, type HistoryDay } from '../../../shared/ledger/reports/history';
import { RefundRow } from '../../elements/records/RefundRow';
import { TransactionRow } from '../../elements/records/TransactionRow';
import { LongList, type LongListRef } from '../../elements/shell/LongList';
import { useScrollPadding } from '../../elements/shell/Screen';
import { WaitingNotice } from '../../elements/shell/StorageNotice';
import { DayHeader } from './DayHeader';
import { KindBlank } from './KindBlank';

const FIRST_PAGE = 40;

type Row = HistoryDay | Listed;
const isHeader = (row: Row): row is HistoryDay => 'tally' in row && 'records' in row;

interface Props {
  kind: Kind;
  query: string;
  onClearSearch: (query: '') => void;
  selectedId: string | undefined;
  onOpen: ((record: TransactionRef) => void) | undefined;
}

/** Days and their records, newest first. It reaches back only as far as the seller scrolls. */
export function HistoryList(props: Props) {
  const { kind, query, onClearSearch, selectedId, onOpen } = props;
  const ledger = useLedger();
  const complete = useHistoryReady();
  const list = useRef<LongListRef<Row>>(null);
  const view = `${kind} ${query}`;
  const [reach, setReach] = useState({ view, enough: FIRST_PAGE });
  const enough = reach.view === view ? reach.enough : FIRST_PAGE;
  const { rows, more } = useMemo(() => {
    const page = historyPage(ledger, { kind, query, enough });
    return { rows: page.days.flatMap((day): Row[] => [day, ...day.records]), more: page.more };
  }, [ledger, kind, query, enough]);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [view]);

  const nothing =
    query.trim() === '' ? (
      <KindBlank kind={kind} />
    ) : (
      <Blank glyph={SearchX} hint="Nothing here matches that search">
        <Button label="Show all" variant="outline" onPress={() => onClearSearch('')} />
      </Blank>
    );
  return (
    <LongList
      ref={list}
      data={rows}
      extraData={selectedId}
      keyExtractor={row => (isHeader(row) ? row.dayKey : row.id)}
      getItemType={row => (isHeader(row) ? 'day' : row.kind)}
      contentContainerStyle={useScrollPadding()}
      onEndReachedThreshold={3}
      onEndReached={() => more && setReach({ view, enough: rows.length * 2 })}
      ListEmptyComponent={complete ? nothing : null}
      ListFooterComponent={complete || more ? null : <WaitingNotice />}
      renderItem={({ item: row }) =>
        isHeader(row) ? (
          <DayHeader day={row} kind={kind} searched={query.trim() !== ''} />
        ) : (
          <View style={styles.row}>
            {row.kind === 'refund' ? (
              <RefundRow refund={row} selected={row.orderId === selectedId} onOpen={onOpen} />
            ) : (
              <TransactionRow record={row} selected={row.id === selectedId} onOpen={onOpen} />
            )}
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: space.sm } });
