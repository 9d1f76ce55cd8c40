import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Card, Rule } from '../../../design-system/components/Card';
import { FigureLine } from '../../../design-system/components/Figures';
import { Txt } from '../../../design-system/components/Txt';
import { flow, useLayout } from '../../../design-system/layout';
import { usePalette } from '../../../design-system/palette';
import type { Shade } from '../../../design-system/tokens/colors';
import { corners } from '../../../design-system/tokens/corners';
import { space } from '../../../design-system/tokens/space';
import { useMoney } from '../../../hooks/useLedger';
import {
  mainMethods,
  methodLabels,
  methods,
  type Method,
} from '../../../shared/ledger/model/records';
import { countedKind, type Totals } from '../../../shared/ledger/reports/totals';
import { wedges } from './pie';

const PIE_SIZE = 116;

const slices: Record<Method, Shade> = {
  cash: 'pieGreen',
  venmo: 'pieBlue',
  zelle: 'pieViolet',
  paypal: 'pieGold',
  card: 'pieRose',
  cashapp: 'pieCyan',
  other: 'pieSlate',
};

function MethodLine({ method, money }: { method: Method; money: Totals['byMethod'][Method] }) {
  const { show } = useMoney();
  const backgroundColor = usePalette()[slices[method]];
  const sales = countedKind(money.sales, 'sale');
  const amount = show(money.revenueCents);
  const refunded = money.refundCents > 0 && `After ${show(money.refundCents)} refunded`;
  const spoken = [`${methodLabels[method]}: ${sales}, ${amount}`, refunded];
  return (
    <View accessible role="group" aria-label={spoken.filter(Boolean).join('. ')} style={flow.row}>
      <View style={[styles.swatch, { backgroundColor }]} />
      <View style={flow.fill}>
        <View style={styles.named}>
          <Txt type="strong">{methodLabels[method]}</Txt>
          <Txt type="strong">{sales}</Txt>
        </View>
        <Txt type="small" shade="inkSoft">
          {amount}
        </Txt>
        {refunded && (
          <Txt type="small" shade="dangerInk">
            {refunded}
          </Txt>
        )}
      </View>
    </View>
  );
}

/** Where more than sales moved a method's money, what is left of it. */
function NetLines({ totals }: { totals: Totals }) {
  const { show } = useMoney();
  const moved = methods.filter(
    each => totals.byMethod[each].netCents !== totals.byMethod[each].revenueCents,
  );
  if (moved.length === 0) return null;
  return (
    <>
      <Rule />
      <Txt type="small" shade="inkSoft">
        After deals and other money in or out
      </Txt>
      {moved.map(method => (
        <FigureLine
          key={method}
          label={method === 'cash' ? 'Net cash' : `Net ${methodLabels[method]}`}
          value={show(totals.byMethod[method].netCents)}
        />
      ))}
    </>
  );
}

/** How often each method paid for a sale, and how much it brought, less its refunds. */
export function PaymentCard({ totals }: { totals: Totals }) {
  const { byMethod } = totals;
  const palette = usePalette();
  const { textScale } = useLayout();
  const paths = wedges(methods.map(method => byMethod[method].sales));
  const listed = methods.filter(
    (method, at) =>
      at < mainMethods.length || byMethod[method].sales + byMethod[method].refundCents > 0,
  );
  return (
    <Card title="Payment breakdown">
      <View style={styles.body}>
        <View aria-hidden testID="payment-pie">
          <Svg viewBox="-102 -102 204 204" width={PIE_SIZE} height={PIE_SIZE}>
            <Circle r={99} fill={palette.well} />
            {methods.map(
              (method, at) =>
                byMethod[method].sales > 0 && (
                  <Path
                    key={method}
                    d={paths[at]}
                    fill={palette[slices[method]]}
                    stroke={palette.card}
                    strokeWidth={3}
                    strokeLinejoin="round"
                  />
                ),
            )}
          </Svg>
        </View>
        <View style={[styles.legend, { flexBasis: 170 * textScale }]}>
          {listed.map(method => (
            <MethodLine key={method} method={method} money={byMethod[method]} />
          ))}
        </View>
      </View>
      <NetLines totals={totals} />
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { ...flow.wrap, justifyContent: 'center', gap: space.lg },
  legend: { flexGrow: 1, flexShrink: 1, gap: 6 },
  swatch: { width: 12, height: 12, borderRadius: corners.badge },
  named: { ...flow.wrap, justifyContent: 'space-between', rowGap: 0 },
});
