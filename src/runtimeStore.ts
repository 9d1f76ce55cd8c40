import once from 'lodash-es/once';
import { launch } from './shared/redux/launch/launch';
import { createAppStore, type AppStore } from './shared/redux/store';

/**
 * Android can destroy and recreate the activity, as behind the camera, while JavaScript runs on.
 * A second store would miss the shot and write to the first one's journal.
 */
export const runtimeStore = once(createAppStore);

const launchedEarly = new Set<AppStore>();

/** Starts to read storage, so that the disk works while the screens' code is loaded. */
export function launchEarly() {
  launchedEarly.add(runtimeStore());
  runtimeStore().dispatch(launch());
}

/** Each mount of the screens needs a launch. The first may have had its own already. */
export function launchForMount(store: AppStore) {
  if (!launchedEarly.delete(store)) store.dispatch(launch());
}
