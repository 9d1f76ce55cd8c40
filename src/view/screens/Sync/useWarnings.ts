import compact from 'lodash-es/compact';
import type { MergePlan } from '../../../shared/ledger/exchange/merge';
import { asStored, type StoredRecord } from '../../../shared/ledger/model/records';
import { boxRivalsIn } from '../../../shared/ledger/reports/cashBox';
import type { ImportPreview } from '../../../shared/redux/backup/incoming';
import { useAppSelector } from '../../../shared/redux/hooks';
import { rivalsText } from '../../elements/totals/RivalAmounts';
import { detailOf, nameOf, type Wording } from './overwriteText';
import { useInstantText } from './useInstantText';

const MOST_NAMED = 5;

/** A warning about the members of a list, if it has any. The first few are named. */
function about<T>(list: T[], describe: (member: T) => string, warn: (names: string) => string) {
  const more = list.length > MOST_NAMED ? [`and ${list.length - MOST_NAMED} more`] : [];
  return list.length > 0 && warn([...list.slice(0, MOST_NAMED).map(describe), ...more].join('; '));
}

function stockWarnings(plan: MergePlan) {
  return [
    about(
      plan.oversold,
      stock => `${stock.item.name} is oversold by ${stock.oversold}`,
      names => `${names}. Every sale is kept, so check the count in Inventory.`,
    ),
    about(
      plan.notLost,
      stock => stock.item.name,
      names =>
        `Recorded as lost, though already gone on the other device: ${names}. A loss counts only for copies that were there.`,
    ),
    about(
      plan.keptCards,
      item => item.name,
      names => `Kept after Undo import, as they had been sold or counted: ${names}.`,
    ),
  ];
}

function recordWarnings(plan: MergePlan, wording: Wording) {
  const named = (stored: StoredRecord) =>
    compact([nameOf(stored, wording), detailOf(stored, wording)]).join(', ');
  const records = (list: StoredRecord[], title: string, advice: string) =>
    about(list, named, names => `${title}: ${names}. ${advice}`);
  return [
    records(
      plan.comingBack,
      'Deleted here, and saved later on the other device',
      'Each comes back, so delete it again if it is wrong.',
    ),
    records(
      plan.fromDeletedDeals.map(asStored),
      'Sold from a deal that was deleted',
      'Each sale keeps its cost, but the money paid for the cards is no longer in the books.',
    ),
    records(
      plan.stockedOnBoth.map(asStored),
      'Both devices added cards to a deal',
      'Every card is kept, so delete any that is there twice as entered by mistake.',
    ),
    records(
      plan.namedOnBoth.map(show => ['shows', show]),
      'Named on both devices',
      'Both are kept. Delete one, on one device only: its costs stay, on their own days.',
    ),
    records(
      plan.overRefunded.map(asStored),
      'Refunded for more, or other cards, than was sold',
      'Every refund is kept. The sale’s page says what to do.',
    ),
    records(
      plan.refundsVoided.map(asStored),
      'Refunded, and deleted',
      'The refund no longer counts. If the sale was rung again, refund that one.',
    ),
    records(
      plan.strayPayouts.map(payout => ['payouts', payout]),
      'Paid to a name that no card has',
      'If the owner was renamed, delete the payout and record it again.',
    ),
  ];
}

/** What the seller should know of an import before it is applied. */
export function useWarnings({ head, plan, adopting }: ImportPreview, wording: Wording): string[] {
  const instantText = useInstantText();
  const gaps = useAppSelector(state => state.records.unreadable.length > 0);
  return [
    head.partial &&
      'This export is partial: the device that made it could not read all its records.',
    gaps && 'Records that this device cannot read count as added. The newer copy of each is kept.',
    adopting &&
      `This device has no records, so it will keep its books in ${adopting.code}, as the file does.`,
    ...stockWarnings(plan),
    ...recordWarnings(plan, wording),
    about(
      boxRivalsIn(plan.after),
      each => rivalsText(each, wording.money, wording.dates.short),
      names => `${names}. After Apply, keep one or add them.`,
    ),
    about(
      plan.fromTheFuture,
      stored => `${nameOf(stored, wording)} (stamped ${instantText(stored[1].updatedAt)})`,
      names =>
        `Stamped in the future: ${names}. The clock on one of the devices is wrong, so an older edit can win over a newer one.`,
    ),
  ].flatMap(warning => warning || []);
}
