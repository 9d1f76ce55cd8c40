import groupBy from 'lodash-es/groupBy';
import { useMemo } from 'react';
import { View } from 'react-native';
import { Card } from '../../../design-system/components/Card';
import { Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import type { SkippedRow } from '../../../shared/ledger/exchange/stockList/reading/readCards';
import { many } from '../../elements/records/countText';
import { Few } from './Few';

/** The rows that are left out, by reason. */
export function SkippedCard({ skipped }: { skipped: readonly SkippedRow[] }) {
  const reasons = useMemo(() => Object.entries(groupBy(skipped, 'reason')), [skipped]);
  if (reasons.length === 0) return null;
  return (
    <Card title="Skipped rows">
      {reasons.map(([reason, rows]) => (
        <View key={reason} style={flow.tight}>
          <Txt type="strong">
            {reason} ({many(rows.length, 'row')})
          </Txt>
          <Few list={rows} line={({ line, text }) => `Line ${line}: ${text}`} />
        </View>
      ))}
    </Card>
  );
}
