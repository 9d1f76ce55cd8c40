import { Screen } from '../../elements/Screen';

export function CostSheet() {
  return <Screen title="DailyCosts">{null}</Screen>;
}
