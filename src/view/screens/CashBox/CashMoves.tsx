import { View } from 'react-native';
import { Button } from '../../../design-system/components/Button';
import { flow } from '../../../design-system/layout';
import { useMoney } from '../../../hooks/useLedger';
import { useAppNavigation } from '../../../navigation/routes';
import { moneyReasonLabels } from '../../../shared/ledger/costing/bookEntries';
import type { Day } from '../../../shared/ledger/model/ledger';
import { inTimeOrder } from '../../../shared/ledger/model/lookup';
import type { DayKey } from '../../../shared/utils/dates/days';
import { FigureLink } from '../../elements/totals/FigureLink';
import { moveLabels } from './CashMoveSheet';

/** The day's cash moves, and the two ways to add one. */
export function CashMoves({ day, dayKey }: { day: Day | undefined; dayKey: DayKey }) {
  const navigation = useAppNavigation();
  const money = useMoney();
  return (
    <>
      {inTimeOrder(day?.cashMoves.values() ?? []).map(({ id, kind, note, amountCents }) => (
        <FigureLink
          key={id}
          label={moneyReasonLabels[kind]}
          value={money.signed(kind === 'putIn' ? amountCents : 0 - amountCents)}
          note={note}
          onPress={() => navigation.navigate('CashMoveForm', { dayKey, kind, id })}
        />
      ))}
      <View style={flow.wrap}>
        {(['takenOut', 'putIn'] as const).map(kind => (
          <Button
            key={kind}
            label={moveLabels[kind]}
            variant="outline"
            size="small"
            style={flow.grow}
            onPress={() => navigation.navigate('CashMoveForm', { dayKey, kind })}
          />
        ))}
      </View>
    </>
  );
}
