import { Screen } from '../../elements/Screen';

export function InventoryScreen() {
  return <Screen title="Inventory">{null}</Screen>;
}
