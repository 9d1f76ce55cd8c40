import { View } from 'react-native';
import { Button } from '../../../design-system/components/Button';
import { Card } from '../../../design-system/components/Card';
import { Choices } from '../../../design-system/components/Choices';
import { FigureLine } from '../../../design-system/components/Figures';
import { Notice } from '../../../design-system/components/Notice';
import { Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { useMoney } from '../../../hooks/useLedger';
import { isMoney } from '../../../shared/ledger/exchange/stockList/reading/columns';
import type { DateOrder } from '../../../shared/ledger/exchange/stockList/reading/dates';
import type { StockList } from '../../../shared/ledger/exchange/stockList/reading/readCards';
import type { ListPreview } from '../../../shared/redux/stock/importThunks';
import { figureOf, many } from '../../elements/records/countText';

const dateOrders = [
  { value: 'monthFirst', label: 'Month first' },
  { value: 'dayFirst', label: 'Day first' },
] as const;

function linesText(lines: number[]): string {
  const more = lines.length > 3 ? ` and ${figureOf(lines.length - 3)} more` : '';
  return `${lines.length === 1 ? 'Line' : 'Lines'} ${lines.slice(0, 3).join(', ')}${more}`;
}

/** What the import will take for granted. */
function assumptions({ reading, match: { fresh } }: ListPreview): string[] {
  return [
    fresh.pricedAtCost > 0 &&
      `No sell price for ${many(fresh.pricedAtCost, 'card')}, so each starts at its buy price. Reprice them from Inventory.`,
    fresh.unpriced > 0 &&
      `No price for ${many(fresh.unpriced, 'card')}. Type it when you sell one.`,
    reading.countsAssumed.length > 0 &&
      `${linesText(reading.countsAssumed)}: no quantity, so one copy is counted.`,
    reading.datesUnread.length > 0 &&
      `${linesText(reading.datesUnread)}: the date is unreadable or in the future, so today’s is used.`,
  ].flatMap(message => message || []);
}

interface Props {
  preview: ListPreview;
  onReread: (list: StockList) => void;
}

/** What the list holds, and whatever about it needs the seller's eye. */
export function SummaryCard({ preview, onReread }: Props) {
  const money = useMoney();
  const { list, reading, match } = preview;
  const { fresh } = match;
  if (!list.roles.includes('name')) {
    const message = 'No column is recognised as the cards’ names. Choose it under Columns.';
    return <Notice tone="warning" message={message} />;
  }
  const faults = reading.skipped.filter(row => row.faulty);
  const fault = faults.find(row => row.foreign) ?? faults[0];
  const amountless = () => list.roles.map(role => (isMoney(role) ? undefined : role));
  return (
    <Card title={list.source ? `${list.source.name} list` : 'Your list'}>
      <Txt shade="inkSoft" role="alert">
        {many(reading.copies, 'card')} in {many(reading.rows, 'row')}
      </Txt>
      <View style={flow.tight}>
        <FigureLine total label="New cards" value={figureOf(fresh.copies)} />
        {fresh.priceCents > 0 && (
          <FigureLine label="Priced at" value={money.show(fresh.priceCents)} />
        )}
        {match.heldCopies > 0 && (
          <FigureLine label="Already here" value={figureOf(match.heldCopies)} />
        )}
        {reading.skipped.length > 0 && (
          <FigureLine label="Rows skipped" value={figureOf(reading.skipped.length)} />
        )}
      </View>
      {fault && (
        <Notice
          tone="warning"
          message={`${many(faults.length, 'row')} cannot be imported. Line ${fault.line}, “${fault.text}”: ${fault.reason}.`}
        >
          {fault.foreign && (
            <Button
              label="Import without amounts"
              size="small"
              onPress={() => onReread({ ...list, roles: amountless() })}
            />
          )}
        </Notice>
      )}
      {reading.doubtfulDate !== undefined && (
        <Notice tone="warning" message={`“${reading.doubtfulDate}” could be read two ways.`} />
      )}
      {(reading.doubtfulDate ?? list.dateOrder) !== undefined && (
        <Choices<DateOrder | ''>
          label="Dates"
          choices={dateOrders}
          value={list.dateOrder ?? ''}
          onChange={order => onReread({ ...list, dateOrder: order || undefined })}
        />
      )}
      {assumptions(preview).map(message => (
        <Notice key={message} message={message} />
      ))}
    </Card>
  );
}
