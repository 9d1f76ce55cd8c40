import { Screen } from '../../elements/Screen';

export function MoreScreen() {
  return <Screen title="More">{null}</Screen>;
}
