import { Screen } from '../../elements/Screen';

export function EntrySheet() {
  return <Screen title="Entry">{null}</Screen>;
}
