import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../design-system/components/Button';
import { Card } from '../../../design-system/components/Card';
import { FigureLine } from '../../../design-system/components/Figures';
import { Notice } from '../../../design-system/components/Notice';
import { Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { useDates, useMoney } from '../../../hooks/useLedger';
import type { MergeCounts } from '../../../shared/ledger/exchange/merge';
import type { Order, StoredRecord } from '../../../shared/ledger/model/records';
import { boxRivalsIn } from '../../../shared/ledger/reports/cashBox';
import type { ImportPreview } from '../../../shared/redux/backup/incoming';
import { useAppSelector } from '../../../shared/redux/hooks';
import { many } from '../../elements/records/countText';
import { rivalsText } from '../../elements/totals/RivalAmounts';
import { DeletedHere } from './DeletedHere';
import { Overwrites } from './Overwrites';
import { nameOf, type Wording } from './overwriteText';
import { useInstantText } from './useInstantText';

const MOST_NAMED = 5;

/** What an import did. */
export function Counts({ counts }: { counts: MergeCounts }) {
  return (
    <View style={flow.tight}>
      <FigureLine label="Added" value={String(counts.added)} />
      <FigureLine label="Updated" value={String(counts.updated)} />
      <FigureLine label="Skipped" value={String(counts.skipped)} />
    </View>
  );
}

function firstFew<T>(list: T[], describe: (member: T) => string): string {
  const more = list.length > MOST_NAMED ? [`and ${list.length - MOST_NAMED} more`] : [];
  return [...list.slice(0, MOST_NAMED).map(describe), ...more].join('; ');
}

function useWarnings({ head, plan, adopting }: ImportPreview, wording: Wording): string[] {
  const instantText = useInstantText();
  const gaps = useAppSelector(state => state.records.unreadable.length > 0);
  const oversold = firstFew(
    plan.oversold,
    stock => `${stock.item.name} is oversold by ${stock.oversold}`,
  );
  const notLost = firstFew(plan.notLost, stock => stock.item.name);
  const kept = firstFew(plan.keptCards, item => item.name);
  const sales = (orders: Order[]) => firstFew(orders, order => nameOf(['orders', order], wording));
  const [dealless, overRefunded] = [sales(plan.fromDeletedDeals), sales(plan.overRefunded)];
  const rivals = firstFew(boxRivalsIn(plan.after), each =>
    rivalsText(each, wording.money, wording.dates.short),
  );
  const future = firstFew(
    plan.fromTheFuture,
    stored => `${nameOf(stored, wording)} (stamped ${instantText(stored[1].updatedAt)})`,
  );
  return [
    head.partial &&
      'This export is partial: the device that made it could not read all its records.',
    gaps && 'Records that this device cannot read count as added. The newer copy of each is kept.',
    adopting &&
      `This device has no records, so it will keep its books in ${adopting.code}, as the file does.`,
    oversold && `${oversold}. Every sale is kept, so check the count in Inventory.`,
    notLost &&
      `Recorded as lost, though already gone on the other device: ${notLost}. A loss counts only for copies that were there.`,
    kept && `Kept after Undo import, as the other device sold or counted them: ${kept}.`,
    dealless &&
      `Sold from a deal that was deleted: ${dealless}. Each sale keeps its cost, but the money paid for the cards is no longer in the books.`,
    overRefunded &&
      `Refunded for more than was sold: ${overRefunded}. Every refund is kept, so delete any that is there twice.`,
    rivals && `${rivals}. After Apply, keep one or add them.`,
    future &&
      `Stamped in the future: ${future}. The clock on one of the devices is wrong, so an older edit can win over a newer one.`,
  ].flatMap(warning => warning || []);
}

interface Props {
  preview: ImportPreview;
  onApply: (broughtBack: StoredRecord[]) => void;
  onCancel: () => void;
}

/** What a checked file would change. */
export function ImportSummary({ preview, onApply, onCancel }: Props) {
  const { head, plan, parked, backup } = preview;
  const [broughtBack, setBroughtBack] = useState<StoredRecord[]>([]);
  const brings =
    plan.changes.length + parked.length + plan.deletedHere.length + (backup?.toAdd ?? 0) > 0;
  const when = useInstantText()(head.exportedAt);
  const wording = { ledger: plan.after, money: useMoney(), dates: useDates() };
  const deleted = (count: number, what: string) =>
    count > 0 ? `Includes ${many(count, 'record')} ${what}` : null;
  return (
    <Card title="Ready to import">
      <Txt shade="inkSoft" role="alert">
        Exported {when}.{' '}
        {brings
          ? 'Nothing changes until you tap Apply.'
          : 'This device already has everything in it.'}
      </Txt>
      <View style={flow.tight}>
        <FigureLine
          label="Added"
          value={String(plan.added)}
          note={deleted(plan.addedDeleted, 'already deleted, which will stay hidden')}
        />
        <Overwrites
          overwrites={plan.overwrites}
          note={deleted(plan.deleting, 'that will be deleted here')}
          wording={wording}
        />
        <FigureLine label="Skipped" value={String(plan.skipped)} />
        {parked.length > 0 && (
          <FigureLine label="On hold" value={String(parked.length)} note="That this device lacks" />
        )}
        {backup && (
          <FigureLine
            label="Pictures"
            value={String(backup.toAdd)}
            note={backup.toAdd > 0 ? 'That this device lacks' : null}
          />
        )}
      </View>
      <DeletedHere
        records={plan.deletedHere}
        chosen={broughtBack}
        onChoose={setBroughtBack}
        wording={wording}
      />
      {useWarnings(preview, wording).map(warning => (
        <Notice key={warning} tone="warning" message={warning} />
      ))}
      <Button label="Apply" variant="gold" onPress={() => onApply(broughtBack)} />
      <Button label="Cancel" variant="outline" onPress={onCancel} />
    </Card>
  );
}
