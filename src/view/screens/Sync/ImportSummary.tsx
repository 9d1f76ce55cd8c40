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
import type { StoredRecord } from '../../../shared/ledger/model/records';
import type { ImportPreview } from '../../../shared/redux/backup/incoming';
import { many } from '../../elements/records/countText';
import { DeletedHere } from './DeletedHere';
import { Overwrites } from './Overwrites';
import { useInstantText } from './useInstantText';
import { useWarnings } from './useWarnings';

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
