import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { flow, useLayout } from '../layout';
import { usePalette } from '../palette';
import { corners } from '../tokens/corners';
import { shadows } from '../tokens/shadows';
import { sizes, space } from '../tokens/space';
import { Backdrop } from './Backdrop';
import { IconButton } from './Button';
import { useSurface } from './Card';
import { Heading, Txt } from './Txt';

/** The page colour and its glows, with content kept clear of the status bar, notches and keyboard. */
export function Ground({ children }: { children: ReactNode }) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View role="main" style={[styles.ground, { backgroundColor: usePalette().page }]}>
      <Backdrop />
      <KeyboardAvoidingView
        behavior="padding"
        style={[flow.fill, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

export interface PageProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** A picture before the title. */
  mark?: ReactNode;
  /** Buttons on the right of the header. */
  actions?: ReactNode;
  /** Uses a tablet's whole width, as two panes or a grid do. */
  wide?: boolean;
  /** Room that is left free on the left, for a bar that floats there. */
  indent?: number;
  children: ReactNode;
}

/** A full screen under its floating header. */
export function Page(props: PageProps) {
  const { title, subtitle, onBack, mark, actions, wide, indent, children } = props;
  const { margin, low } = useLayout();
  return (
    <Ground>
      <View style={[styles.column, !wide && styles.narrow, { paddingLeft: indent }]}>
        <View
          style={[
            styles.header,
            useSurface('raised'),
            { marginHorizontal: margin },
            onBack && styles.withBack,
            !!mark && styles.withMark,
            low && styles.low,
          ]}
        >
          {onBack && <IconButton label="Back" glyph={ArrowLeft} onPress={onBack} />}
          {mark}
          <View style={flow.fill}>
            <Heading level={1} maxScale={1.5}>
              {title}
            </Heading>
            {!!subtitle && (
              <Txt type="small" shade="inkSoft" maxScale={1.5}>
                {subtitle}
              </Txt>
            )}
          </View>
          {actions}
        </View>
        {children}
      </View>
    </Ground>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, overflow: 'hidden' },
  column: { flex: 1, width: '100%', alignSelf: 'center' },
  narrow: { maxWidth: sizes.column },
  header: {
    ...flow.row,
    zIndex: 1,
    minHeight: 62,
    marginTop: space.sm,
    padding: 7,
    paddingLeft: space.lg,
    borderRadius: corners.header,
    boxShadow: shadows.header,
  },
  low: { minHeight: 54, marginTop: space.xs, paddingVertical: 3 },
  withMark: { paddingLeft: space.sm, gap: space.xs },
  withBack: { paddingLeft: 7, gap: space.md },
});
