import { Screen } from '../../elements/Screen';

export function PaywallSheet() {
  return <Screen title="Paywall">{null}</Screen>;
}
