import { Screen } from '../../elements/Screen';

export function ItemScreen() {
  return <Screen title="Item">{null}</Screen>;
}
