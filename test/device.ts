import type { StoredRecord } from '../src/shared/ledger/model/records';
import { applyImport, previewImport } from '../src/shared/redux/backup/incoming';
import { exportLedger } from '../src/shared/redux/backup/outgoing';
import { finishLaunch, launch } from '../src/shared/redux/launch/launch';
import { createAppStore, type AppState, type AppStore } from '../src/shared/redux/store';
import { phone } from './fakes/phoneFiles';
import { sheets } from './fakes/phoneTransfer';

/** Launches the app on the phone's files, stores these entries, and reads all of history. */
export async function openDevice(entries: StoredRecord[] = []) {
  const app = createAppStore();
  await app.dispatch(launch());
  await app.dispatch((_, __, store) => store.commit(() => entries));
  await app.dispatch(finishLaunch());
  return app;
}

export const ledgerOf = (app: AppStore) => app.getState().records.ledger;

/** The text that Export hands to the share sheet. */
export async function exportFrom(app: AppStore) {
  await app.dispatch(exportLedger());
  return phone.text(sheets.shared.at(-1) ?? '') ?? '';
}

export async function choose(app: AppStore, content: string | Buffer) {
  sheets.chosen = content;
  const preview = await app.dispatch(previewImport());
  if (!preview) throw new Error('No file was chosen');
  return preview;
}

/** Import, then Apply. */
export async function importTo(app: AppStore, content: string | Buffer) {
  return app.dispatch(applyImport(await choose(app, content)));
}

/** Resolves as soon as the app's state passes a test. */
export const until = (app: AppStore, passes: (state: AppState) => boolean) =>
  new Promise<void>(resolve => app.subscribe(() => passes(app.getState()) && resolve()));
