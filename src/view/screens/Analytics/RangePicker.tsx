import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { View } from 'react-native';
import { Choices, type Choice } from '../../../design-system/components/Choices';
import { flow, useLayout } from '../../../design-system/layout';
import { useToday } from '../../../hooks/useLedger';
import { useAppNavigation } from '../../../navigation/routes';
import { FREE_ANALYTICS_DAYS } from '../../../shared/ledger/changes/limits';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectPremium } from '../../../shared/redux/ledger/selectors';
import { addDays } from '../../../shared/utils/days';
import type { Span } from '../../../shared/utils/monthGrid';
import { DateField } from '../../elements/forms/DateField';

const names = ['Today', '7 days', '30 days', 'Custom'] as const;
type RangeName = (typeof names)[number];

/** The days in each range, up to today. A custom range starts out as this many. */
const lengths: Record<RangeName, number> = { Today: 1, '7 days': 7, '30 days': 30, Custom: 30 };

/** The chosen range. One that the plan locks gives way to the last free one. */
export function useRange() {
  const today = useToday();
  const premium = useAppSelector(selectPremium);
  const navigation = useAppNavigation();
  const [wanted, setWanted] = useState<RangeName>('Today');
  const [lastFree, setLastFree] = useState<RangeName>('Today');
  const [custom, setCustom] = useState<Span>();
  const isFree = (name: RangeName) => name !== 'Custom' && lengths[name] <= FREE_ANALYTICS_DAYS;
  const isLocked = (name: RangeName) => !premium && !isFree(name);
  const name = isLocked(wanted) ? lastFree : wanted;
  const upToToday = { from: addDays(today, 1 - lengths[name]), to: today };

  function choose(next: RangeName) {
    setWanted(next);
    if (isFree(next)) setLastFree(next);
    if (isLocked(next)) navigation.navigate('Paywall', { reason: 'analytics' });
  }

  const span = (name === 'Custom' && custom) || upToToday;
  return { name, span, isLocked, choose, setCustom };
}

export function RangePicker({ range }: { range: ReturnType<typeof useRange> }) {
  const { name, span, isLocked, choose, setCustom } = range;
  const today = useToday();
  const { cramped } = useLayout();
  const choices = names.map((value): Choice<RangeName> => ({
    value,
    label: value,
    ...(isLocked(value) && { glyph: Lock, hint: 'needs Premium' }),
  }));
  return (
    <>
      <Choices label="Range" look="segments" choices={choices} value={name} onChange={choose} />
      {name === 'Custom' && (
        <View style={cramped ? flow.stack : flow.columns}>
          <View style={!cramped && flow.fill}>
            <DateField
              label="From"
              value={span.from}
              max={today}
              onChange={from => setCustom({ from, to: from > span.to ? from : span.to })}
            />
          </View>
          <View style={!cramped && flow.fill}>
            <DateField
              label="To"
              value={span.to}
              max={today}
              onChange={to => setCustom({ from: to < span.from ? to : span.from, to })}
            />
          </View>
        </View>
      )}
    </>
  );
}
