import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { CardFan } from '../../../design-system/components/Blank';
import type { Glyph } from '../../../design-system/components/Icon';
import { Ground } from '../../../design-system/components/Page';
import { Heading, Txt } from '../../../design-system/components/Txt';
import { flow, useLayout } from '../../../design-system/layout';
import { space } from '../../../design-system/tokens/space';

interface Props {
  glyph: Glyph;
  title: string;
  message: string;
  children?: ReactNode;
}

/** A whole screen that says one thing. */
export function FullMessage({ glyph, title, message, children }: Props) {
  const { low } = useLayout();
  return (
    <Ground>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.stage}>
        {!low && <CardFan glyph={glyph} size={160} />}
        <Heading level={1} type="figure" align="center" maxScale={1.4}>
          {title}
        </Heading>
        <Txt type="input" shade="inkSoft" align="center" style={styles.column}>
          {message}
        </Txt>
        <View style={[flow.stack, styles.column]}>{children}</View>
      </ScrollView>
    </Ground>
  );
}

const styles = StyleSheet.create({
  stage: { ...flow.center, flexGrow: 1, gap: space.lg, padding: space.xl },
  column: { width: '100%', maxWidth: 340 },
});
