import { Screen } from '../../elements/Screen';

export function CardDatabaseScreen() {
  return <Screen title="CardDatabase">{null}</Screen>;
}
