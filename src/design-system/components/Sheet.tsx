import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactNode } from 'react';
import { Animated, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { glide, motionReduced } from '../glide';
import { inBrowser } from '../inBrowser';
import { useEarlierKeyboardTop, useKeyboardLowered } from '../keyboard';
import { onEscape } from '../keys';
import { flow, useLayout } from '../layout';
import { usePalette } from '../palette';
import { corners } from '../tokens/corners';
import { sizes, space } from '../tokens/space';
import { IconButton } from './Button';
import { useSurface } from './Card';
import { FormScroll, ErrorScope } from './FormScroll';
import { Heading } from './Txt';

interface Props {
  title: string;
  /** Shown in place of the title. */
  header?: ReactNode;
  onClose: () => void;
  /** Stays in sight below the content. */
  footer?: ReactNode;
  /** Takes the most height from the start, so that nothing moves as content comes and goes. */
  tall?: boolean;
  /** Has room for two panes. */
  wide?: boolean;
  /** The content is a list that scrolls by itself. */
  ownScroll?: boolean;
  children: ReactNode;
}

const LEAST_HEIGHT_TO_FLOAT = 600;
/** On a lower screen, no strip of what is behind the sheet is left above it. */
const LEAST_HEIGHT_TO_SPARE = 400;

/** A form over the screen: from the bottom on a phone, centred on a tablet. */
export function Sheet(props: Props) {
  const { title, header, onClose, footer, tall, wide, ownScroll, children } = props;
  const { scrim, line } = usePalette();
  const { tablet, width, height } = useLayout();
  const floats = tablet && height >= LEAST_HEIGHT_TO_FLOAT;
  const insets = useSafeAreaInsets();
  const keyboardTop = useEarlierKeyboardTop();
  useKeyboardLowered();
  // A tall sheet is in place from its first frame, so a thumb on its way to a key finds it there.
  const [rise] = useState(() => new Animated.Value(tall || motionReduced() ? 0 : 24));
  useEffect(() => {
    if (!tall) glide(rise, 0);
  }, [rise, tall]);

  const sides = { paddingHorizontal: width < 375 ? space.md : 20 };
  const bottom = { paddingBottom: Math.max(floats ? 0 : insets.bottom, space.md) };
  const clear = {
    marginTop: insets.top + (height < LEAST_HEIGHT_TO_SPARE ? 0 : space.md),
    marginLeft: insets.left,
    marginRight: insets.right,
    paddingBottom: keyboardTop ? Math.max(0, height - keyboardTop) : 0,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={[flow.fill, { backgroundColor: scrim }]}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <View style={[styles.stage, floats && styles.centered, clear]}>
        <Animated.View
          role="dialog"
          {...inBrowser({ 'aria-modal': true })}
          aria-label={title}
          {...onEscape(onClose)}
          style={[
            styles.sheet,
            useSurface(),
            floats ? styles.floating : styles.docked,
            tall && styles.tall,
            wide && styles.wide,
            { transform: [{ translateY: rise }] },
          ]}
        >
          <View style={[styles.header, sides]}>
            <View style={flow.fill}>{header ?? <Heading maxScale={1.5}>{title}</Heading>}</View>
            <IconButton label="Close" glyph={X} onPress={onClose} />
          </View>
          <ErrorScope>
            {ownScroll ? (
              <View style={[flow.fill, flow.stack, sides, !footer && bottom]}>{children}</View>
            ) : (
              <FormScroll contentStyle={[sides, !footer && bottom]}>{children}</FormScroll>
            )}
            {!!footer && (
              <View style={[styles.footer, sides, bottom, { borderColor: line }]}>{footer}</View>
            )}
          </ErrorScope>
        </Animated.View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centered: { justifyContent: 'center', marginBottom: space.xl, paddingHorizontal: space.md },
  sheet: { width: '100%', maxWidth: sizes.sheet, flexShrink: 1, overflow: 'hidden' },
  docked: {
    borderTopLeftRadius: corners.sheet,
    borderTopRightRadius: corners.sheet,
    borderBottomWidth: 0,
  },
  floating: { borderRadius: corners.sheet, maxHeight: 880 },
  wide: { maxWidth: 1000 },
  tall: { flexGrow: 1, flexBasis: 0 },
  header: { ...flow.row, paddingTop: space.md, paddingBottom: space.xs },
  footer: { gap: space.sm, paddingTop: 10, borderTopWidth: sizes.border },
});
