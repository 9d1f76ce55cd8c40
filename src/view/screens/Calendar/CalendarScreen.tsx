import { Screen } from '../../elements/Screen';

export function CalendarScreen() {
  return <Screen title="Calendar">{null}</Screen>;
}
