import { useEffect, useRef, useState } from 'react';
import { useCancelOnLeave } from '../../../hooks/useWork';
import { useAppNavigation } from '../../../navigation/routes';
import type { StoredRecord } from '../../../shared/ledger/model/records';
import {
  applyImport,
  previewImport,
  type Imported,
  type ImportPreview,
} from '../../../shared/redux/backup/incoming';
import {
  backUp,
  exportLedger,
  markSent,
  offerFile,
  type BackupPart,
  type Outgoing,
} from '../../../shared/redux/backup/outgoing';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { showProblem, showToast } from '../../../shared/redux/session/toastSlice';
import type { Thunk } from '../../../shared/redux/store';
import { deviceFailure } from '../../../shared/redux/work/tasks';
import type { Destination } from '../../../shared/services/sync/transfer.types';
import { Refusal } from '../../../shared/utils/refusal';
import { pictureWarnings } from './importText';

/** The button that started the work, beside which it is shown. */
export type Action = 'export' | 'backup' | 'check' | 'import';

export type SyncState =
  | { step: 'idle'; action?: undefined }
  | { step: 'working'; action: Action }
  | { step: 'failed'; action: Action; error: Refusal }
  | { step: 'written'; action: Action; file: Outgoing; to: Destination }
  | { step: 'preview'; action: 'check'; preview: ImportPreview }
  | { step: 'imported'; action: 'import'; counts: Imported };

const idle: SyncState = { step: 'idle' };

const STOPPED_BY_LEAVING = ['export', 'backup', 'check'] as const;

/** What Sync is doing, and how it ended. An import that has been applied goes on out of sight. */
export function useSync() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [state, setState] = useState<SyncState>(idle);
  const running = useRef(false);
  /** A backup that has been checked keeps its file open for Apply. */
  const open = useRef<ImportPreview['backup']>(undefined);

  function closeFile() {
    open.current?.close();
    open.current = undefined;
  }
  useEffect(() => closeFile, []);
  useCancelOnLeave(STOPPED_BY_LEAVING);

  async function run(action: Action, work: () => Promise<SyncState>) {
    if (running.current) return;
    running.current = true;
    setState({ step: 'working', action });
    try {
      setState(await work());
    } catch (thrown) {
      const error = thrown instanceof Refusal ? thrown : new Refusal(deviceFailure(action));
      setState({ step: 'failed', action, error });
      if (!navigation.isFocused() && action !== 'check') dispatch(showProblem(error.message));
    }
    running.current = false;
  }

  const send = (action: Action, to: Destination, sending: Thunk<Promise<Outgoing>>) =>
    run(action, async () => ({ step: 'written', action, to, file: await dispatch(sending) }));

  return {
    state,
    startExport: (to: Destination) => send('export', to, exportLedger(to)),
    startBackup: (to: Destination, last?: BackupPart) => send('backup', to, backUp(to, last)),
    offerAgain: (file: Outgoing, to: Destination) =>
      send(file.backup ? 'backup' : 'export', to, offerFile(file, to)),
    confirmSent: (file: Outgoing) =>
      send(file.backup ? 'backup' : 'export', 'share', markSent(file)),
    startImport: () =>
      run('check', async () => {
        const preview = await dispatch(previewImport());
        open.current = preview?.backup;
        return preview ? { step: 'preview', action: 'check', preview } : idle;
      }),
    apply: (preview: ImportPreview, broughtBack: StoredRecord[]) =>
      run('import', async () => {
        open.current = undefined;
        const counts = await dispatch(applyImport(preview, broughtBack));
        if (!navigation.isFocused()) {
          dispatch(showToast('Import complete'));
          for (const warning of pictureWarnings(counts)) dispatch(showProblem(warning));
        }
        return { step: 'imported', action: 'import', counts };
      }),
    dropPreview() {
      closeFile();
      setState(idle);
    },
  };
}

export type Sync = ReturnType<typeof useSync>;
