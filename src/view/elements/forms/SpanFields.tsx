import { View } from 'react-native';
import { flow, useLayout } from '../../../design-system/layout';
import type { DayKey } from '../../../shared/utils/dates/days';
import type { Span } from '../../../shared/utils/dates/monthGrid';
import { DateField } from './DateField';

interface Props {
  value: Span;
  onChange: (span: Span) => void;
  max?: DayKey;
}

/** From and To. Moving one past the other takes the other along. */
export function SpanFields({ value, onChange, max }: Props) {
  const { cramped } = useLayout();
  return (
    <View style={cramped ? flow.stack : flow.columns}>
      <View style={!cramped && flow.fill}>
        <DateField
          label="From"
          value={value.from}
          max={max}
          onChange={from => onChange({ from, to: from > value.to ? from : value.to })}
        />
      </View>
      <View style={!cramped && flow.fill}>
        <DateField
          label="To"
          value={value.to}
          max={max}
          onChange={to => onChange({ from: to < value.from ? to : value.from, to })}
        />
      </View>
    </View>
  );
}
