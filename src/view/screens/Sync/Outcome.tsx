import { View } from 'react-native';
import { Notice } from '../../../design-system/components/Notice';
import { ProgressBar } from '../../../design-system/components/ProgressBar';
import { Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import type { Exported } from '../../../shared/redux/ledger/syncThunks';
import { MAX_IMPORT_MB } from '../../../shared/services/sync/sizeLimit';
import { counted } from '../../../shared/utils/text';
import { Counts } from './ImportSummary';
import type { SyncState, Task } from './useSync';

const doing: Record<Task, string> = {
  export: 'Writing the file',
  check: 'Checking the file',
  apply: 'Importing',
};

function Success({ children }: { children: string }) {
  return (
    <Txt role="alert" type="action" shade="successInk">
      {children}
    </Txt>
  );
}

function ExportMade({ file }: { file: Exported }) {
  return (
    <View style={flow.tight}>
      <Success>{`Exported ${counted(file.records, 'record')}`}</Success>
      <Txt type="small" shade="inkSoft">
        {file.name}
      </Txt>
      {file.partial && (
        <Notice
          tone="warning"
          message="This export is partial: it leaves out the records that cannot be read."
        />
      )}
      {file.oversized && (
        <Notice
          tone="warning"
          message={`This file is over ${MAX_IMPORT_MB} MB, which is more than Import can take.`}
        />
      )}
    </View>
  );
}

/** How a task is going, or how it ended. */
export function Outcome({ state }: { state: SyncState }) {
  switch (state.step) {
    case 'working':
      return (
        <View style={flow.tight}>
          <Txt type="label">{doing[state.task]}…</Txt>
          <ProgressBar label={doing[state.task]} fraction={state.fraction} />
        </View>
      );
    case 'failed':
      return (
        <Notice tone="danger" message={state.message}>
          {!!state.cause && <Txt style={flow.fill}>{state.cause}. Nothing was changed.</Txt>}
        </Notice>
      );
    case 'exported':
      return <ExportMade file={state.file} />;
    case 'imported':
      return (
        <View style={flow.tight}>
          <Success>Import complete</Success>
          <Counts counts={state.counts} />
        </View>
      );
    default:
      return null;
  }
}
