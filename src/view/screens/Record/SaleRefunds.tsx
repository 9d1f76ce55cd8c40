import Trash from 'lucide-react-native/icons/trash-2';
import { View } from 'react-native';
import { Button, IconButton } from '../../../design-system/components/Button';
import { Card, Rule } from '../../../design-system/components/Card';
import { FigureLine } from '../../../design-system/components/Figures';
import { Notice } from '../../../design-system/components/Notice';
import { Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { useDates, useLedger, useMoney } from '../../../hooks/useLedger';
import { HIDDEN, useProfitHidden } from '../../../hooks/useProfitHidden';
import { useAppNavigation } from '../../../navigation/routes';
import { isOverRefunded, refundable } from '../../../shared/ledger/changes/refunds';
import { refundsOf } from '../../../shared/ledger/model/lookup';
import { methodLabels, type Order, type Refund } from '../../../shared/ledger/model/records';
import { linesText, refundedLines } from '../../../shared/ledger/reports/recordText';
import { tally } from '../../../shared/ledger/reports/totals';
import { refundLook, returnedText, useDeleteRefund } from '../../elements/records/RefundRow';

const TOO_MUCH =
  'The refunds hold more money, or other cards, than this sale. Delete one that is there twice. If the sale was corrected, delete its refund and make that again.';

function RefundLine({ refund }: { refund: Refund }) {
  const remove = useDeleteRefund();
  const day = useDates().short(refund.dayKey);
  const amount = useMoney().show(refund.amountCents);
  const names = linesText(refundedLines(useLedger(), refund).filter(line => line.name));
  return (
    <View style={flow.row}>
      <View style={flow.fill}>
        <FigureLine label={`Refunded ${day}`} value={amount} />
        <Txt type="small" shade="inkSoft">
          {[methodLabels[refund.method], returnedText(refund.cardCount), ...names].join(' · ')}
        </Txt>
      </View>
      <IconButton
        label={`Remove the refund of ${amount} on ${day}`}
        glyph={Trash}
        shade="dangerInk"
        onPress={() => remove(refund)}
      />
    </View>
  );
}

/** The way to refund what is left of a sale. */
export function RefundButton({ order }: { order: Order }) {
  const navigation = useAppNavigation();
  const left = refundable(useLedger(), order);
  const { id, dayKey } = order;
  if (left.cents <= 0 && left.lines.length === 0) return null;
  return (
    <Button
      label="Refund"
      glyph={refundLook.glyph}
      variant="outline"
      onPress={() => navigation.navigate('Refund', { order: { id, dayKey } })}
      style={flow.grow}
    />
  );
}

/** The refunds that a sale has had. */
export function SaleRefunds({ order }: { order: Order }) {
  const ledger = useLedger();
  const { show } = useMoney();
  const hidden = useProfitHidden();
  const refunds = refundsOf(ledger, order.id);
  if (refunds.length === 0) return null;
  return (
    <Card title="Refunds">
      {isOverRefunded(ledger, order) && <Notice tone="warning" message={TOO_MUCH} />}
      {refunds.map(refund => (
        <RefundLine key={refund.id} refund={refund} />
      ))}
      <Rule />
      <FigureLine
        total
        label="Profit after refunds"
        value={hidden ? HIDDEN : show(tally([order, ...refunds]).grossCents)}
      />
    </Card>
  );
}
