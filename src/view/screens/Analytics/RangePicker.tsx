import Lock from 'lucide-react-native/icons/lock';
import { Choices } from '../../../design-system/components/Choices';
import { useToday } from '../../../hooks/useLedger';
import { SpanFields } from '../../elements/forms/SpanFields';
import { SideScroll, useShortName } from '../../elements/shell/SideScroll';
import { CUSTOM, type Range, type useRange } from './useRange';

export function RangePicker({ range }: { range: ReturnType<typeof useRange> }) {
  const { key, span, main, more, isLocked, choose, setCustom } = range;
  const today = useToday();
  const shorten = useShortName();
  const among = (ranges: Range[]) => ({
    value: key,
    choices: ranges.map(each => ({
      value: each.key,
      label: shorten(each.name),
      ...(isLocked(each) && { glyph: Lock, hint: 'needs Premium' }),
    })),
    onChange: (chosen: string) => ranges.filter(each => each.key === chosen).forEach(choose),
  });
  return (
    <>
      <Choices label="Range" look="segments" {...among(main)} />
      <SideScroll>
        <Choices label="This year and shows" look="pills" {...among(more)} />
      </SideScroll>
      {key === CUSTOM && <SpanFields value={span} max={today} onChange={setCustom} />}
    </>
  );
}
