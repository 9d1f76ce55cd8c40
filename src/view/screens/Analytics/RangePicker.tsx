import Lock from 'lucide-react-native/icons/lock';
import { Choices } from '../../../design-system/components/Choices';
import { useToday } from '../../../hooks/useLedger';
import { SpanFields } from '../../elements/forms/SpanFields';
import { SideScroll, useShortName } from '../../elements/shell/SideScroll';
import { CUSTOM, type useRange } from './useRange';

export function RangePicker({ range }: { range: ReturnType<typeof useRange> }) {
  const { key, period, ranges, choose, setCustom } = range;
  const today = useToday();
  const shorten = useShortName();
  const choices = ranges.map(each => ({
    value: each.key,
    label: shorten(each.name),
    ...(each.locked && { glyph: Lock, hint: 'needs Premium' }),
  }));
  return (
    <>
      <SideScroll>
        <Choices
          label="Range"
          look="pills"
          choices={choices}
          value={key}
          onChange={chosen => ranges.filter(each => each.key === chosen).forEach(choose)}
        />
      </SideScroll>
      {key === CUSTOM && <SpanFields value={period} max={today} onChange={setCustom} />}
    </>
  );
}
