import { useEffect, useRef, useState } from 'react';
import { InvalidExport } from '../../../shared/ledger/exchange/exportFile';
import type { MergeCounts } from '../../../shared/ledger/exchange/merge';
import { useAppDispatch } from '../../../shared/redux/hooks';
import {
  applyImport,
  exportLedger,
  previewImport,
  type Exported,
  type ImportPreview,
} from '../../../shared/redux/ledger/syncThunks';
import { showProblem, showToast } from '../../../shared/redux/session/toastSlice';
import type { Report } from '../../../shared/services/pace';
import { Refusal } from '../../../shared/utils/refusal';

export type Task = 'export' | 'check' | 'apply';

export type SyncState =
  | { step: 'idle'; task?: undefined }
  | { step: 'working'; task: Task; fraction: number }
  | { step: 'failed'; task: Task; message: string; cause?: string }
  | { step: 'exported'; task: 'export'; file: Exported }
  | { step: 'preview'; task: 'check'; preview: ImportPreview }
  | { step: 'imported'; task: 'apply'; counts: MergeCounts };

const idle: SyncState = { step: 'idle' };

const deviceFailures: Record<Task, string> = {
  export: 'The export could not be written. Free some space and try again',
  check: 'The file could not be read, and nothing was changed. Choose it again',
  apply:
    'The import stopped part-way because the device could not store it. Free some space, then import the same file again to finish',
};

function wordsFor(task: Task, error: unknown) {
  if (error instanceof InvalidExport) {
    return { message: "This file isn't a valid export", cause: error.message };
  }
  return { message: error instanceof Refusal ? error.message : deviceFailures[task] };
}

/** Runs one task at a time. Leaving the screen stops an export or a check, but not an Apply. */
export function useSync() {
  const dispatch = useAppDispatch();
  const [state, setState] = useState<SyncState>(idle);
  const running = useRef(false);
  const left = useRef(false);
  useEffect(() => {
    left.current = false;
    return () => {
      left.current = true;
    };
  }, []);

  async function run(task: Task, work: (report: Report) => Promise<SyncState>) {
    if (running.current) return;
    running.current = true;
    const report: Report = fraction => {
      if (left.current && task !== 'apply') throw new Error('The screen was left');
      setState({ step: 'working', task, fraction });
    };
    report(0);
    try {
      setState(await work(report));
      if (left.current && task === 'apply') dispatch(showToast('Import complete'));
    } catch (error) {
      const words = wordsFor(task, error);
      setState({ step: 'failed', task, ...words });
      if (left.current && task === 'apply') dispatch(showProblem(words.message));
    } finally {
      running.current = false;
    }
  }

  return {
    state,
    startExport: () =>
      run('export', async report => ({
        step: 'exported',
        task: 'export',
        file: await dispatch(exportLedger(report)),
      })),
    startImport: () =>
      run('check', async report => {
        const preview = await dispatch(previewImport(report));
        return preview ? { step: 'preview', task: 'check', preview } : idle;
      }),
    apply: (preview: ImportPreview) =>
      run('apply', async report => ({
        step: 'imported',
        task: 'apply',
        counts: await dispatch(applyImport(preview, report)),
      })),
    cancel: () => setState(idle),
  };
}
