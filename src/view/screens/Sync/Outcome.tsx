import { View } from 'react-native';
import { Button } from '../../../design-system/components/Button';
import { FigureLine } from '../../../design-system/components/Figures';
import { Notice } from '../../../design-system/components/Notice';
import { Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { useLedger } from '../../../hooks/useLedger';
import { useAppNavigation } from '../../../navigation/routes';
import { InvalidExport } from '../../../shared/ledger/exchange/invalidExport';
import { boxRivalsIn } from '../../../shared/ledger/reports/cashBox';
import type { Outgoing } from '../../../shared/redux/backup/outgoing';
import { Cancelled } from '../../../shared/redux/work/tasks';
import { StockListChosen } from '../../../shared/services/backup/openImport';
import type { Destination } from '../../../shared/services/sync/transfer.types';
import { Refusal } from '../../../shared/utils/refusal';
import { many } from '../../elements/records/countText';
import { WorkProgress } from '../../elements/shell/WorkProgress';
import { RivalAmounts } from '../../elements/totals/RivalAmounts';
import { Counts } from './ImportSummary';
import { pictureWarnings } from './importText';
import type { Sync } from './useSync';

function Success({ children }: { children: string }) {
  return (
    <Txt role="alert" type="action" shade="successInk">
      {children}
    </Txt>
  );
}

interface FileProps {
  file: Outgoing;
  to: Destination;
  sync: Sync;
}

const UNKNOWN = 'Did the file reach the other app? This phone cannot tell.';

function NotSent({ file, sync }: FileProps) {
  const unknown = file.sent === null;
  const why = file.failure ?? 'The file is ready, but it has not been saved or sent';
  const refused = `${file.backup ? 'Not backed up' : 'Not exported'}. ${why}.`;
  return (
    <Notice tone="warning" message={unknown ? UNKNOWN : refused}>
      {unknown && (
        <Button label="Yes, it was sent" size="small" onPress={() => sync.confirmSent(file)} />
      )}
      <Button
        label="Save to device"
        size="small"
        variant={unknown ? 'outline' : 'blue'}
        onPress={() => sync.offerAgain(file, 'device')}
      />
      <Button
        label="Share"
        size="small"
        variant="outline"
        onPress={() => sync.offerAgain(file, 'share')}
      />
    </Notice>
  );
}

function Sent({ file, to, sync }: FileProps) {
  const { backup } = file;
  const { parts = [[]], index = 0, written = [], elsewhere = 0 } = backup ?? {};
  const leftOut = (parts[index]?.length ?? 0) - written.length;
  const held = `${file.partial ? 'the records' : 'every record'} and ${many(written.length, 'photo')}`;
  const backedUp =
    parts.length > 1 ? `Part ${index + 1} of ${parts.length} holds ${held}` : `Backed up ${held}`;
  return (
    <View style={flow.tight}>
      <Success>{backup ? backedUp : `Exported ${many(file.records, 'record')}`}</Success>
      <Txt type="small" shade="inkSoft">
        {file.name}
      </Txt>
      {file.partial && (
        <Notice
          tone="warning"
          message={`This ${backup ? 'backup' : 'export'} is partial: it leaves out the records that cannot be read.`}
        />
      )}
      {leftOut > 0 && (
        <Notice
          tone="warning"
          message={`Left out: ${many(leftOut, 'photo')} that could not be read, or not cleared of location data.`}
        />
      )}
      {elsewhere > 0 && (
        <Notice
          tone="warning"
          message={`Not on this device, so not in this backup: ${many(elsewhere, 'photo')}. Back up the device that took them too.`}
        />
      )}
      {backup && index + 1 < parts.length && (
        <Notice message="The backup is not whole until every part is saved.">
          <Button
            label={`Back up part ${index + 2}`}
            size="small"
            onPress={() => sync.startBackup(to, backup)}
          />
        </Notice>
      )}
    </View>
  );
}

function Failure({ error }: { error: Refusal }) {
  const navigation = useAppNavigation();
  if (error instanceof Cancelled) return <Notice tone="warning" message={`${error.message}.`} />;
  if (!(error instanceof InvalidExport)) return <Notice tone="danger" message={error.message} />;
  return (
    <Notice tone="danger" message="This file isn't a valid export">
      <Txt style={flow.fill}>{error.message}. Nothing was changed.</Txt>
      {error instanceof StockListChosen && (
        <Button
          label="Import cards"
          size="small"
          onPress={() => navigation.navigate('ImportCards')}
        />
      )}
    </Notice>
  );
}

function Rivals() {
  return boxRivalsIn(useLedger()).map(each => (
    <RivalAmounts key={each.dayKey + each.field} rivals={each} />
  ));
}

/** How a task is going, or how it ended. */
export function Outcome({ sync }: { sync: Sync }) {
  const { state } = sync;
  switch (state.step) {
    case 'working':
      return <WorkProgress of={[state.action, 'pictures']} />;
    case 'failed':
      return <Failure error={state.error} />;
    case 'written': {
      const Result = state.file.sent ? Sent : NotSent;
      return <Result file={state.file} to={state.to} sync={sync} />;
    }
    case 'imported':
      return (
        <View style={flow.tight}>
          <Success>Import complete</Success>
          <Counts counts={state.counts} />
          <Rivals />
          {state.counts.broughtBack > 0 && (
            <FigureLine label="Brought back" value={String(state.counts.broughtBack)} />
          )}
          {state.counts.pictures && (
            <FigureLine label="Pictures" value={String(state.counts.pictures.added)} />
          )}
          {pictureWarnings(state.counts).map(warning => (
            <Notice key={warning} tone="warning" message={warning} />
          ))}
        </View>
      );
    default:
      return null;
  }
}
