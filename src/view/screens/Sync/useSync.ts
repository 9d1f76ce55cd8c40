import { useEffect, useRef, useState } from 'react';
import { InvalidExport } from '../../../shared/ledger/exchange/exportFile';
import {
  backUp,
  backUpPart,
  exportLedger,
  offerFile,
  type BackupPart,
  type Outgoing,
} from '../../../shared/redux/backup/outgoing';
import { useAppDispatch } from '../../../shared/redux/hooks';
import {
  applyImport,
  previewImport,
  type Imported,
  type ImportPreview,
} from '../../../shared/redux/backup/incoming';
import { showProblem, showToast } from '../../../shared/redux/session/toastSlice';
import type { OnProgress } from '../../../shared/services/pace';
import { StockListChosen } from '../../../shared/services/backup/openImport';
import type { Destination } from '../../../shared/services/sync/transfer.types';
import { Refusal } from '../../../shared/utils/refusal';
import { pictureWarnings } from './importText';

export type Task = 'export' | 'backup' | 'check' | 'apply';

export type SyncState =
  | { step: 'idle'; task?: undefined }
  | { step: 'working'; task: Task; fraction: number }
  | { step: 'stopped'; task: Task; message: string }
  | { step: 'failed'; task: Task; message: string; cause?: string; stockList?: boolean }
  | { step: 'written'; task: Task; file: Outgoing; to: Destination }
  | { step: 'preview'; task: 'check'; preview: ImportPreview }
  | { step: 'imported'; task: 'apply'; counts: Imported };

const idle: SyncState = { step: 'idle' };

class Stopped extends Error {}

const whenStopped: Record<Task, string> = {
  export: 'The export was stopped, and no file was made',
  backup: 'The backup was stopped before its file was made',
  check: 'The import was cancelled, and nothing was changed',
  apply: 'The import was stopped part-way. Import the same file again to finish',
};

const deviceFailures: Record<Task, string> = {
  export: 'The export could not be written. Free some space and try again',
  backup:
    'The backup could not be written. It needs about as much free space as its photos take. Free some space and try again',
  check: 'The file could not be read, and nothing was changed. Choose it again',
  apply:
    'The import stopped part-way because the device could not store it. Free some space, then import the same file again to finish',
};

function endingOf(task: Task, error: unknown): SyncState & { message: string } {
  if (error instanceof Stopped) return { step: 'stopped', task, message: whenStopped[task] };
  if (error instanceof InvalidExport) {
    const stockList = error instanceof StockListChosen;
    const message = "This file isn't a valid export";
    return { step: 'failed', task, message, cause: error.message, stockList };
  }
  const message = error instanceof Refusal ? error.message : deviceFailures[task];
  return { step: 'failed', task, message };
}

/** Runs one task at a time. Cancel stops any. Leaving the screen stops all but an Apply. */
export function useSync() {
  const dispatch = useAppDispatch();
  const [state, setState] = useState<SyncState>(idle);
  const now = useRef({ running: false, cancelled: false, left: false });
  /** A backup that has been checked keeps its file open for Apply. */
  const open = useRef<ImportPreview['backup']>(undefined);
  function closeFile() {
    open.current?.close();
    open.current = undefined;
  }
  useEffect(() => {
    const flags = now.current;
    flags.left = false;
    return () => {
      flags.left = true;
      closeFile();
    };
  }, []);

  async function run(task: Task, work: (onProgress: OnProgress) => Promise<SyncState>) {
    const flags = now.current;
    if (flags.running) return;
    Object.assign(flags, { running: true, cancelled: false });
    const onProgress: OnProgress = fraction => {
      if (flags.cancelled || (flags.left && task !== 'apply')) throw new Stopped();
      setState({ step: 'working', task, fraction });
    };
    try {
      onProgress(0);
      setState(await work(onProgress));
    } catch (error) {
      const ending = endingOf(task, error);
      setState(ending);
      if (flags.left && task !== 'check') dispatch(showProblem(ending.message));
    } finally {
      flags.running = false;
    }
  }

  const send = (task: Task, to: Destination, make: (onProgress: OnProgress) => Promise<Outgoing>) =>
    run(task, async onProgress => ({ step: 'written', task, to, file: await make(onProgress) }));

  return {
    state,
    startExport: (to: Destination) =>
      send('export', to, onProgress => dispatch(exportLedger(onProgress, to))),
    startBackup: (to: Destination) =>
      send('backup', to, onProgress => dispatch(backUp(onProgress, to))),
    nextPart: (part: BackupPart, to: Destination) =>
      send('backup', to, onProgress =>
        dispatch(backUpPart({ ...part, index: part.index + 1 }, onProgress, to)),
      ),
    offerAgain: (file: Outgoing, to: Destination) =>
      send(file.backup ? 'backup' : 'export', to, onProgress => {
        onProgress(1);
        return dispatch(offerFile(file, to));
      }),
    startImport: () =>
      run('check', async onProgress => {
        const preview = await dispatch(previewImport(onProgress));
        open.current = preview?.backup;
        if (now.current.left || now.current.cancelled) closeFile();
        onProgress(1);
        return preview ? { step: 'preview', task: 'check', preview } : idle;
      }),
    apply: (preview: ImportPreview) =>
      run('apply', async onProgress => {
        open.current = undefined;
        const counts = await dispatch(applyImport(preview, onProgress));
        if (now.current.left) {
          dispatch(showToast('Import complete'));
          for (const warning of pictureWarnings(counts)) dispatch(showProblem(warning));
        }
        return { step: 'imported', task: 'apply', counts };
      }),
    cancel() {
      now.current.cancelled = true;
      if (now.current.running) return;
      closeFile();
      setState(idle);
    },
  };
}

export type Sync = ReturnType<typeof useSync>;
