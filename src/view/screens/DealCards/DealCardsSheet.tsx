import { Screen } from '../../elements/Screen';

export function DealCardsSheet() {
  return <Screen title="DealCards">{null}</Screen>;
}
