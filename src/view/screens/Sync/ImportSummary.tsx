import { View } from 'react-native';
import { Button } from '../../../design-system/components/Button';
import { Card } from '../../../design-system/components/Card';
import { FigureLine } from '../../../design-system/components/Figures';
import { Notice } from '../../../design-system/components/Notice';
import { Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { useDates } from '../../../hooks/useLedger';
import type { MergeCounts } from '../../../shared/ledger/exchange/merge';
import { kindLabels } from '../../../shared/ledger/model/records';
import { useAppSelector } from '../../../shared/redux/hooks';
import type { ImportPreview } from '../../../shared/redux/ledger/syncThunks';
import { counted } from '../../../shared/utils/text';
import { useInstantText } from './useInstantText';

const MOST_NAMED = 5;

interface CountsProps {
  counts: MergeCounts;
  notes?: Partial<Record<'added' | 'updated', string | null>>;
}

export function Counts({ counts, notes }: CountsProps) {
  return (
    <View style={flow.tight}>
      <FigureLine label="Added" value={String(counts.added)} note={notes?.added} />
      <FigureLine label="Updated" value={String(counts.updated)} note={notes?.updated} />
      <FigureLine label="Skipped" value={String(counts.skipped)} />
    </View>
  );
}

function firstFew<T>(list: T[], describe: (member: T) => string): string {
  const more = list.length > MOST_NAMED ? [`and ${list.length - MOST_NAMED} more`] : [];
  return [...list.slice(0, MOST_NAMED).map(describe), ...more].join('; ');
}

function useWarnings({ head, plan, adopting }: ImportPreview): string[] {
  const dates = useDates();
  const gaps = useAppSelector(state => state.records.unreadable.length > 0);
  const oversold = firstFew(
    plan.oversold,
    stock => `${stock.item.name} is oversold by ${stock.oversold}`,
  );
  const twice = firstFew(
    plan.addedTwice,
    deal => `${kindLabels[deal.kind]} of ${dates.short(deal.dayKey)}`,
  );
  return [
    head.partial &&
      'This export is partial: the device that made it could not read all its records.',
    gaps &&
      'Records that this device cannot read count as added, and the file’s copies replace them.',
    adopting &&
      `This device has no records, so it will keep its books in ${adopting.code}, as the file does.`,
    oversold && `${oversold}. Every sale is kept, so check the count in Inventory.`,
    twice &&
      `Added to inventory on two devices: ${twice}. Both sets are kept, so delete the extra cards.`,
  ].flatMap(warning => warning || []);
}

interface Props {
  preview: ImportPreview;
  onApply: () => void;
  onCancel: () => void;
}

/** What a checked file would change. */
export function ImportSummary({ preview, onApply, onCancel }: Props) {
  const { head, plan } = preview;
  const when = useInstantText()(head.exportedAt);
  const deleted = (count: number, what: string) =>
    count > 0 ? `Includes ${counted(count, 'record')} ${what}` : null;
  return (
    <Card title="Ready to import">
      <Txt shade="inkSoft" role="alert">
        Exported {when}.{' '}
        {plan.changes.length > 0
          ? 'Nothing changes until you tap Apply.'
          : 'This device already has everything in it.'}
      </Txt>
      <Counts
        counts={plan}
        notes={{
          added: deleted(plan.addedDeleted, 'already deleted, which will stay hidden'),
          updated: deleted(plan.deleting, 'that will be deleted here'),
        }}
      />
      {useWarnings(preview).map(warning => (
        <Notice key={warning} tone="warning" message={warning} />
      ))}
      <Button label="Apply" variant="gold" onPress={onApply} />
      <Button label="Cancel" variant="outline" onPress={onCancel} />
    </Card>
  );
}
