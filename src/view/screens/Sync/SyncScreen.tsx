import { Screen } from '../../elements/Screen';

export function SyncScreen() {
  return <Screen title="Sync">{null}</Screen>;
}
