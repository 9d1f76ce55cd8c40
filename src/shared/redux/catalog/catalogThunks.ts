import { buildCatalog, type Catalog } from '../../services/catalog/build';
import { readCatalog, writeCatalog } from '../../services/catalog/catalogFiles';
import { downloadCatalog } from '../../services/catalog/download';
import { paced } from '../../services/pace';
import { createQueue } from '../../services/queue';
import { Refusal } from '../../utils/refusal';
import { searchOf } from '../../utils/search/catalogSearch';
import { changeSettings } from '../session/settingsSlice';
import type { Thunk } from '../store';
import { catalogRead, catalogReading, catalogUnreadable, downloadReached } from './catalogSlice';

/** How much of the progress bar the download takes. Building the index takes the rest. */
const FETCH_PERCENT = 80;

/** A small download must not overtake the large catalog that it replaces. */
const inTurn = createQueue();

/** The files have the last word: a phone restored from a backup has the setting but no catalog. */
const adopt =
  (catalog: Catalog | null): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const search = await inTurn(async () => catalog && paced(searchOf(catalog.index)));
    dispatch(catalogRead(search));
    const catalogVersion = catalog?.version ?? null;
    if (catalogVersion === getState().settings.catalogVersion) return;
    await dispatch(changeSettings({ catalogVersion }));
  };

/** Reads the installed catalog into memory, unless that is done or under way. */
export const loadCatalog = (): Thunk<Promise<void>> => async (dispatch, getState) => {
  const { stored } = getState().catalog;
  if (stored === 'reading' || stored === 'read') return;
  dispatch(catalogReading());
  try {
    await dispatch(adopt(await readCatalog()));
  } catch {
    dispatch(catalogUnreadable());
  }
};

/** Downloads the catalog. The installed one stays in use until the new one is stored whole. */
export const installCatalog = (): Thunk<Promise<void>> => async (dispatch, getState) => {
  if ('percent' in getState().catalog.download) return;
  const report = (phase: 'fetching' | 'preparing', from: number, to: number) => (done: number) => {
    const percent = Math.floor(from + (to - from) * done);
    const shown = getState().catalog.download;
    if (shown.phase === phase && shown.percent === percent) return;
    dispatch(downloadReached({ phase, percent }));
  };
  const fetching = report('fetching', 0, FETCH_PERCENT);
  try {
    fetching(0);
    const text = await downloadCatalog(fetching);
    const catalog = await buildCatalog(text, report('preparing', FETCH_PERCENT, 99));
    const unchanged =
      !!getState().catalog.search && catalog.version === getState().settings.catalogVersion;
    if (!unchanged) {
      await writeCatalog(catalog);
      await dispatch(adopt(catalog));
    }
    dispatch(downloadReached({ phase: unchanged ? 'unchanged' : 'installed' }));
  } catch (error) {
    const cause =
      error instanceof Refusal
        ? error.message
        : 'The device could not store the card database. Free some space';
    dispatch(downloadReached({ phase: 'failed', cause }));
  }
};
