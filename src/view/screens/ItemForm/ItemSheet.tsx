import { Screen } from '../../elements/Screen';

export function ItemSheet() {
  return <Screen title="ItemForm">{null}</Screen>;
}
