import { Screen } from '../../elements/Screen';

export function HistoryScreen() {
  return <Screen title="History">{null}</Screen>;
}
