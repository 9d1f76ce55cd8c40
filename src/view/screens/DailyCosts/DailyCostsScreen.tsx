import Plus from 'lucide-react-native/icons/plus';
import Receipt from 'lucide-react-native/icons/receipt';
import { useState } from 'react';
import { View } from 'react-native';
import { Blank } from '../../../design-system/components/Blank';
import { Button } from '../../../design-system/components/Button';
import { Card } from '../../../design-system/components/Card';
import { FigureLine } from '../../../design-system/components/Figures';
import { flow } from '../../../design-system/layout';
import { useLedger, useMoney, useToday } from '../../../hooks/useLedger';
import type { ScreenProps } from '../../../navigation/routes';
import { inTimeOrder } from '../../../shared/ledger/model/lookup';
import { dayTally } from '../../../shared/ledger/reports/totals';
import { DateField } from '../../elements/forms/DateField';
import { Screen, ScreenScroll } from '../../elements/shell/Screen';
import { WaitingNotice } from '../../elements/shell/StorageNotice';
import { useDayKnown } from '../../elements/totals/useDayKnown';
import { CostRow } from './CostRow';

export function DailyCostsScreen({ navigation, route }: ScreenProps<'DailyCosts'>) {
  const today = useToday();
  const money = useMoney();

  const [dayKey, setDayKey] = useState(route.params.dayKey ?? today);
  const known = useDayKnown(dayKey);
  const ledger = useLedger();
  const day = ledger.days.get(dayKey);
  const costs = inTimeOrder(day?.costs.values() ?? []);
  const add = (
    <Button
      label="Add cost"
      glyph={Plus}
      onPress={() => navigation.navigate('CostForm', { dayKey, fromBox: route.params.fromBox })}
    />
  );
  return (
    <Screen title="Daily costs">
      <ScreenScroll>
        <DateField label="Date" value={dayKey} max={today} onChange={setDayKey} />
        {!known ? (
          <WaitingNotice />
        ) : !day || costs.length === 0 ? (
          <Blank glyph={Receipt} hint="No costs on this day — tap Add cost">
            {add}
          </Blank>
        ) : (
          <>
            <View style={flow.tight}>
              {costs.map(cost => (
                <CostRow key={cost.id} cost={cost} />
              ))}
            </View>
            {costs.length > 1 && (
              <Card>
                <FigureLine total label="Total" value={money.show(dayTally(day).costsCents)} />
              </Card>
            )}
            {add}
          </>
        )}
      </ScreenScroll>
    </Screen>
  );
}
