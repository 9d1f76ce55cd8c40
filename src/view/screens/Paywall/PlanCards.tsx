import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Card, Hero, Rule } from '../../../design-system/components/Card';
import { FigureLine } from '../../../design-system/components/Figures';
import { Icon } from '../../../design-system/components/Icon';
import { Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { useHistoryReady, useLedger } from '../../../hooks/useLedger';
import type { StackRoutes } from '../../../navigation/routes';
import {
  FREE_ANALYTICS_DAYS,
  freeLimits,
  usedSlots,
  type Limited,
} from '../../../shared/ledger/changes/limits';
import { wayToFit } from './wayToFit';

type Reason = StackRoutes['Paywall']['reason'];

const limited: Record<Limited, string> = {
  sale: 'Orders',
  item: 'Inventory cards',
  buyin: 'Buy-ins',
  tradein: 'Trade-ins',
};

const benefits = [
  'Unlimited orders, buy-ins and trade-ins',
  'Unlimited inventory',
  'Full analytics history',
];

function headline(reason: Reason): string {
  if (!reason) return 'Sell without limits';
  if (reason === 'analytics') return `The free plan shows the last ${FREE_ANALYTICS_DAYS} days`;
  return `The free plan holds ${freeLimits[reason]} ${limited[reason].toLowerCase()}`;
}

/** Why the Paywall opened, what Premium gives, and its price. */
export function Offer(props: { reason: Reason; premium: boolean; price: string }) {
  const { reason, premium, price } = props;
  return (
    <Hero>
      <View>
        <Txt type="label" shade="gold">
          {premium ? 'Your plan' : headline(reason)}
        </Txt>
        <Txt type="figure" shade="onHero" maxScale={1.4}>
          {premium ? 'Premium is active' : price}
        </Txt>
      </View>
      <Rule onHero />
      <View style={flow.tight}>
        {benefits.map(benefit => (
          <View key={benefit} style={flow.row}>
            <Icon glyph={Check} shade="gold" size={16} />
            <Txt shade="onHero" style={flow.fill}>
              {benefit}
            </Txt>
          </View>
        ))}
      </View>
    </Hero>
  );
}

/** The free limits, how much of each is used, and what it would take to stay within them. */
export function FreePlan({ reason, wanted }: StackRoutes['Paywall']) {
  const ledger = useLedger();
  const complete = useHistoryReady();
  const shadeOf = (what: Reason) => (what === reason ? 'warningInk' : undefined);
  function noteOn(what: Limited) {
    const used = usedSlots(ledger, what);
    if (what === reason) return wayToFit(what, used, wanted);
    return used > freeLimits[what] ? wayToFit(what, used) : null;
  }
  return (
    <Card title="Free plan">
      <View style={flow.tight}>
        {(Object.keys(limited) as Limited[]).map(what => (
          <FigureLine
            key={what}
            label={limited[what]}
            value={`${complete ? `${usedSlots(ledger, what)} of` : 'Up to'} ${freeLimits[what]}`}
            shade={shadeOf(what)}
            note={complete ? noteOn(what) : null}
          />
        ))}
        <FigureLine
          label="Analytics"
          value={`Today and ${FREE_ANALYTICS_DAYS} days`}
          shade={shadeOf('analytics')}
        />
      </View>
      <Txt type="small" shade="inkSoft">
        Deleting a record frees its slot. You can always see and edit what you have.
      </Txt>
    </Card>
  );
}
