import { View } from 'react-native';
import { Button } from '../../../design-system/components/Button';
import { Overlay } from '../../../design-system/components/Overlay';
import { Sheet } from '../../../design-system/components/Sheet';
import { inBrowser } from '../../../design-system/inBrowser';
import { flow } from '../../../design-system/layout';
import { useToday } from '../../../hooks/useLedger';
import type { DayKey } from '../../../shared/utils/dates/days';
import { clampDay, type Span } from '../../../shared/utils/dates/monthGrid';
import { MonthGrid, useGridBleed } from './MonthGrid';
import { useMonthCursor } from './useMonthCursor';

/** React passes a key up through a modal, and Escape would close the form beneath it too. */
const keepsKeys = inBrowser({
  onKeyDown: (event: { stopPropagation(): void }) => event.stopPropagation(),
});

interface Props {
  title: string;
  value: DayKey;
  within: Span;
  onPick: (dayKey: DayKey) => void;
  onClose: () => void;
}

/** The month grid over a form. One tap on a day picks it. */
export function DatePicker({ title, value, within, onPick, onClose }: Props) {
  const today = useToday();
  const cursor = useMonthCursor(value, within);
  return (
    <Overlay label={title} onClose={onClose}>
      <View style={flow.fill} {...keepsKeys}>
        <Sheet title={title} onClose={onClose}>
          <View style={useGridBleed()}>
            <MonthGrid autoFocus cursor={cursor} selected={value} onSelect={onPick} />
          </View>
          {clampDay(today, within) === today && (
            <Button label="Today" variant="outline" onPress={() => onPick(today)} />
          )}
        </Sheet>
      </View>
    </Overlay>
  );
}
