import { Button } from '../../../design-system/components/Button';
import { Card } from '../../../design-system/components/Card';
import { Notice } from '../../../design-system/components/Notice';
import { Txt } from '../../../design-system/components/Txt';
import type { ListOutcome } from '../../../shared/ledger/exchange/stockList/outcome';
import type {
  ListReading,
  Remark,
} from '../../../shared/ledger/exchange/stockList/reading/readCards';
import { blankQuantityOf } from '../../../shared/ledger/exchange/stockList/reading/rowReader';
import {
  withRole,
  type StockList,
} from '../../../shared/ledger/exchange/stockList/reading/stockList';
import type { ListPreview } from '../../../shared/redux/stock/importThunks';
import { figureOf, many } from '../../elements/records/countText';
import { DateOrderChoice } from './QuestionsCard';

function linesText(lines: number[]): string {
  const more = lines.length > 3 ? ` and ${figureOf(lines.length - 3)} more` : '';
  return `${lines.length === 1 ? 'Line' : 'Lines'} ${lines.slice(0, 3).join(', ')}${more}`;
}

/** What the import takes for granted, and the other way to read it, where there is one. */
interface Assumption {
  message: string;
  instead?: [label: string, change: Partial<StockList>];
}

function blankQuantities({ list, reading }: ListPreview): Assumption | false {
  const lines = reading.blankQuantities;
  if (lines.length === 0 || list.source?.blankQuantityIsNone) return false;
  return blankQuantityOf(list) === 'one'
    ? {
        message: `${linesText(lines)}: no quantity, so one copy is counted.`,
        instead: ['Count none', { blankQuantity: 'none' }],
      }
    : {
        message: `${linesText(lines)}: no quantity, so none is counted.`,
        instead: ['Count one each', { blankQuantity: 'one' }],
      };
}

function zeroCosts({ list, reading }: ListPreview): Assumption | false {
  if (list.zeroCost === 'unknown') {
    return {
      message: 'A cost of 0 is taken as unknown.',
      instead: ['They were free', { zeroCost: 'free' }],
    };
  }
  if (reading.zeroCosts.length === 0 || list.source?.verbatim) return false;
  return {
    message: `${linesText(reading.zeroCosts)}: the cost is 0, so the whole price will be profit.`,
    instead: ['The cost is unknown', { zeroCost: 'unknown' }],
  };
}

function rowCounter({ list }: ListPreview): Assumption | false {
  const counter = list.columns.find(column => column.role === 'number' && column.counter);
  if (!counter || list.chosen.includes(counter.at) || list.roles.includes('number')) return false;
  return {
    message: `“${counter.title}” only counts the rows, so the cards get no numbers.`,
    instead: ['They are card numbers', withRole(list, counter.at, 'number')],
  };
}

function assumptions(preview: ListPreview, outcome: ListOutcome): Assumption[] {
  const { list, reading } = preview;
  const { pricedAtCost, unpriced } = outcome.fresh;
  const uncounted = !list.roles.includes('quantity') && !list.roles.includes('addedQuantity');
  return [
    uncounted &&
      reading.rows > 0 && { message: 'No column is the quantity, so each row is one copy.' },
    blankQuantities(preview),
    zeroCosts(preview),
    rowCounter(preview),
    pricedAtCost > 0 && {
      message: `No sell price for ${many(pricedAtCost, 'card')}, so each starts at its buy price. Reprice them from Inventory.`,
    },
    unpriced > 0 && {
      message: `No price for ${many(unpriced, 'card')}. Type it when you sell one.`,
    },
  ].flatMap(assumption => assumption || []);
}

/** The first of the rows that cannot be imported, and of the cells that cannot be read. */
function warnings({ skipped, oddCells, foreign }: ListReading): string[] {
  function warning(found: Remark[], noun: string, what: string) {
    const [first] = found;
    if (!first) return [];
    return `${many(found.length, noun)} ${what}. Line ${first.line}, “${first.text}”: ${first.reason}.`;
  }
  const faulty = skipped.filter(row => row.faulty);
  // The question about another currency has said it of those.
  const odd = oddCells.filter(cell => !(foreign && cell.foreign));
  return [
    warning(faulty, 'row', 'cannot be imported'),
    warning(odd, 'cell', 'cannot be read as written'),
  ].flat();
}

/** Whatever about the reading needs the seller's eye, but no answer. */
export function RemarksCard(props: {
  preview: ListPreview;
  outcome: ListOutcome;
  onReread: (list: StockList) => void;
}) {
  const { preview, onReread } = props;
  const { list, reading } = preview;
  const [faults, assumed] = [warnings(reading), assumptions(preview, props.outcome)];
  if (faults.length + assumed.length === 0 && !list.dateOrder) return null;
  return (
    <Card title="How it is read">
      {faults.map(message => (
        <Notice key={message} tone="warning" message={message} />
      ))}
      {assumed.map(({ message, instead }) => (
        <Notice key={message} message={message}>
          {instead && (
            <Button
              label={instead[0]}
              size="small"
              variant="outline"
              onPress={() => onReread({ ...list, ...instead[1] })}
            />
          )}
        </Notice>
      ))}
      {list.dateOrder && (
        <>
          <Txt shade="inkSoft">Its dates are written</Txt>
          <DateOrderChoice list={list} onChange={onReread} />
        </>
      )}
    </Card>
  );
}
