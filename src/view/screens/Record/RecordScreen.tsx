import { Screen } from '../../elements/Screen';

export function RecordScreen() {
  return <Screen title="Record">{null}</Screen>;
}
