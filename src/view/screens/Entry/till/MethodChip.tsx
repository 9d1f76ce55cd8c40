import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useChipColors } from '../../../../design-system/components/Choices';
import { Touch, type TouchProps } from '../../../../design-system/components/Touch';
import { Txt } from '../../../../design-system/components/Txt';
import { flow } from '../../../../design-system/layout';
import { corners } from '../../../../design-system/tokens/corners';
import { space } from '../../../../design-system/tokens/space';

interface Props extends TouchProps {
  text: string | null;
  chosen: boolean;
  children?: ReactNode;
}

/** Looks like a payment chip, where the choice is not one out of a few. */
export function MethodChip({ text, chosen, style, children, ...touch }: Props) {
  const colors = useChipColors()(chosen);
  return (
    <Touch {...touch} style={[styles.chip, colors, style]}>
      {children}
      {text && (
        <Txt type="label" shade={chosen ? 'onFill' : 'ink'} align="center" maxScale={1.1}>
          {text}
        </Txt>
      )}
    </Touch>
  );
}

const styles = StyleSheet.create({
  chip: {
    ...flow.center,
    paddingHorizontal: space.md,
    borderRadius: corners.control,
    borderWidth: 1,
  },
});
