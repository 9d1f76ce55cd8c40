import Receipt from 'lucide-react-native/icons/receipt';
import { IconDisc } from '../../../design-system/components/Icon';
import { ListRow } from '../../../design-system/components/ListRow';
import { useMoney } from '../../../hooks/useLedger';
import { useAppNavigation } from '../../../navigation/routes';
import type { DailyCost } from '../../../shared/ledger/model/records';
import { useDeleteCost } from './useDeleteCost';

export const costLook = { glyph: Receipt, tone: 'gold' } as const;

/** A daily cost in a list. Among other kinds of record it is `labelled`, and signed. */
export function CostRow({ cost, labelled }: { cost: DailyCost; labelled?: boolean }) {
  const navigation = useAppNavigation();
  const remove = useDeleteCost();
  const money = useMoney();
  const { id, dayKey, label, amountCents, fromBox } = cost;
  return (
    <ListRow
      id={id}
      leading={<IconDisc {...costLook} />}
      title={label}
      caption={fromBox ? 'From the cash box' : undefined}
      amount={money.show(labelled ? 0 - amountCents : amountCents)}
      aside={labelled ? 'Daily cost' : undefined}
      onPress={() => navigation.navigate('CostForm', { dayKey, id })}
      onDelete={() => remove(cost)}
    />
  );
}
