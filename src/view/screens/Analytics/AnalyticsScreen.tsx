import { Screen } from '../../elements/Screen';

export function AnalyticsScreen() {
  return <Screen title="Analytics">{null}</Screen>;
}
