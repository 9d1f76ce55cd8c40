import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import { IconButton } from '../../../design-system/components/Button';
import { FigureLine } from '../../../design-system/components/Figures';
import { Heading } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { useDelete } from '../../../hooks/useDelete';
import { useDates, useMoney } from '../../../hooks/useLedger';
import { rateName, type FeeRate, type TaxRate } from '../../../shared/ledger/costing/rates';
import type { MoneyText } from '../../../shared/utils/moneyText';
import { percentText } from '../../elements/records/percentText';

function termsOf(rate: TaxRate | FeeRate, money: MoneyText): string {
  const parts =
    rate.kind === 'tax'
      ? [rate.rate > 0 && `${percentText(rate.rate)}, ${rate.added ? 'added' : 'inside prices'}`]
      : [
          rate.rate > 0 && percentText(rate.rate),
          rate.fixedCents > 0 && money.show(rate.fixedCents),
        ];
  return parts.filter(Boolean).join(' + ') || 'None';
}

/** Every rate that has been set, the latest first, and the way to take one back. */
export function RateHistory({ rates }: { rates: (TaxRate | FeeRate)[] }) {
  const money = useMoney();
  const dates = useDates();
  const remove = useDelete();
  if (rates.length === 0) return null;
  return (
    <View style={flow.tight}>
      <Heading type="action">Rates so far</Heading>
      {rates.map(rate => {
        const [name, terms, from] = [rateName(rate), termsOf(rate, money), dates.short(rate.from)];
        return (
          <View key={rate.id} style={flow.row}>
            <View style={flow.fill}>
              <FigureLine label={name} value={terms} note={`From ${from}`} />
            </View>
            <IconButton
              label={`Delete ${name} from ${from}`}
              glyph={Trash}
              shade="dangerInk"
              onPress={() =>
                remove.record(['shopSettings', rate], `${name} from ${from}: ${terms}.`, 'Rate')
              }
            />
          </View>
        );
      })}
    </View>
  );
}
