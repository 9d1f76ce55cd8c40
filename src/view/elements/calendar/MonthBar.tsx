import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../design-system/components/Button';
import { Icon } from '../../../design-system/components/Icon';
import { Touch } from '../../../design-system/components/Touch';
import { Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { space } from '../../../design-system/tokens/space';
import type { GridView } from './useMonthCursor';

interface Props {
  title: string;
  view: GridView;
  onView: (view: GridView) => void;
  canTurn: (step: 1 | -1) => boolean;
  onTurn: (step: 1 | -1) => void;
}

/** The month's name, which unfolds a week or opens the jump to any month, and the two arrows. */
export function MonthBar({ title, view, onView, canTurn, onTurn }: Props) {
  const jumping = view === 'year';
  const arrow = (step: 1 | -1) =>
    ({ look: 'bare', disabled: !canTurn(step), onPress: () => onTurn(step) }) as const;
  return (
    <View style={styles.bar}>
      <Touch
        label={`${title}, ${view === 'week' ? 'show the whole month' : 'choose month and year'}`}
        aria-expanded={jumping}
        onPress={() => onView(view === 'month' ? 'year' : 'month')}
        style={styles.title}
      >
        <Txt type="header" maxScale={1.2} aria-live="polite" style={flow.shrink}>
          {title}
        </Txt>
        <Icon glyph={jumping ? ChevronUp : ChevronDown} shade="link" size={18} />
      </Touch>
      <IconButton label="Previous month" glyph={ChevronLeft} {...arrow(-1)} />
      <IconButton label="Next month" glyph={ChevronRight} {...arrow(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { ...flow.row, gap: 0 },
  title: { ...flow.row, flex: 1, gap: space.xs, paddingLeft: space.sm },
});
