import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { FigureLine } from '../../../design-system/components/Figures';
import { Icon } from '../../../design-system/components/Icon';
import { Touch } from '../../../design-system/components/Touch';
import { flow } from '../../../design-system/layout';
import { space } from '../../../design-system/tokens/space';

type Props = ComponentProps<typeof FigureLine> & { onPress: () => void };

/** A line of a summary that opens what is behind it. */
export function FigureLink({ onPress, ...line }: Props) {
  return (
    <Touch
      label={[line.label, line.value, line.note].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.link}
    >
      <View style={flow.fill}>
        <FigureLine {...line} />
      </View>
      <Icon glyph={ChevronRight} shade="inkSoft" size={16} />
    </Touch>
  );
}

const styles = StyleSheet.create({ link: { ...flow.row, paddingVertical: space.xs } });
