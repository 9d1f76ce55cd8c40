import { Screen } from '../../elements/Screen';

export function DailyCostsScreen() {
  return <Screen title="DailyCosts">{null}</Screen>;
}
