import groupBy from 'lodash-es/groupBy';
import { useMemo } from 'react';
import { View } from 'react-native';
import { Card } from '../../../design-system/components/Card';
import { Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import type { Remark } from '../../../shared/ledger/exchange/stockList/reading/readCards';
import { many } from '../../elements/records/countText';
import { Few } from './Few';

/** Each foreign currency is a reason of its own, and a damaged file has no end of them. */
const MOST_REASONS = 40;

interface Props {
  title: string;
  /** What each remark is about. */
  noun: 'row' | 'cell';
  remarks: readonly Remark[];
}

/** The rows that are left out, or the cells that are odd, by reason. */
export function LinesCard({ title, noun, remarks }: Props) {
  const reasons = useMemo(() => Object.entries(groupBy(remarks, 'reason')), [remarks]);
  if (reasons.length === 0) return null;
  return (
    <Card title={title}>
      {reasons.slice(0, MOST_REASONS).map(([reason, rows]) => (
        <View key={reason} style={flow.tight}>
          <Txt type="strong">
            {reason} ({many(rows.length, noun)})
          </Txt>
          <Few list={rows} line={({ line, text }) => `Line ${line}: ${text}`} />
        </View>
      ))}
    </Card>
  );
}
