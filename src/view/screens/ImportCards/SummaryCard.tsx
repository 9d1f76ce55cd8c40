import { View } from 'react-native';
import { Card, Rule } from '../../../design-system/components/Card';
import { FigureLine } from '../../../design-system/components/Figures';
import { Notice } from '../../../design-system/components/Notice';
import { Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { useMoney } from '../../../hooks/useLedger';
import type { ListOutcome } from '../../../shared/ledger/exchange/stockList/outcome';
import type { Total } from '../../../shared/ledger/exchange/stockList/reading/readCards';
import type { ListPreview } from '../../../shared/redux/stock/importThunks';
import { figureOf, many } from '../../elements/records/countText';

/** A sum that no copy adds to is not $0.00. */
function TotalLine(props: { label: string; total: Total; copies: number; none: string }) {
  const { label, total, copies, none } = props;
  const money = useMoney();
  const known = total.without < copies;
  return (
    <FigureLine
      label={label}
      value={known ? money.show(total.cents) : none}
      note={
        known && total.without > 0 ? `Leaves out ${many(total.without, 'card')} without one` : null
      }
    />
  );
}

/** What the list holds, in figures that the seller can check against where it came from. */
export function SummaryCard({ preview, outcome }: { preview: ListPreview; outcome?: ListOutcome }) {
  const { list, reading } = preview;
  if (!list.roles.includes('name')) {
    const message = 'No column is recognised as the cards’ names. Choose it under Columns.';
    return <Notice tone="warning" message={message} />;
  }
  const { copies, skipped } = reading;
  return (
    <Card title={list.source ? `${list.source.name} list` : 'Your list'}>
      <Txt shade="inkSoft" role="alert">
        {many(copies, 'card')} in {many(reading.rows, 'row')}
        {skipped.length > 0 && `, and ${many(skipped.length, 'row')} skipped`}
      </Txt>
      <View style={flow.tight}>
        <FigureLine label="Different cards" value={figureOf(reading.distinct)} />
        <FigureLine label="Copies" value={figureOf(copies)} />
        <TotalLine label="Total cost" total={reading.cost} copies={copies} none="Unknown" />
        <TotalLine label="Total price" total={reading.price} copies={copies} none="No price" />
      </View>
      {outcome && (
        <>
          <Rule />
          <View style={flow.tight}>
            {outcome.heldCopies > 0 && (
              <FigureLine label="Already here" value={figureOf(outcome.heldCopies)} />
            )}
            <FigureLine total label="New cards" value={figureOf(outcome.fresh.copies)} />
          </View>
        </>
      )}
    </Card>
  );
}
