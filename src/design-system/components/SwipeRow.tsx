import Trash from 'lucide-react-native/icons/trash-2';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';
import { useMotionReduced } from '../glide';
import { onKeys } from '../keys';
import { flow } from '../layout';
import { usePalette } from '../palette';
import { corners } from '../tokens/corners';
import { motion } from '../tokens/motion';
import { space } from '../tokens/space';
import { Icon } from './Icon';
import { Touch } from './Touch';
import { Txt } from './Txt';

interface Props {
  label: string;
  onPress: () => void;
  onDelete?: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A spring that counts as at rest anywhere ends on its first frame. */
const AT_ONCE = { restDisplacementThreshold: 1e6, restSpeedThreshold: 1e6 };

/** A row that a swipe to the left, the Delete key or a screen reader's action can delete. */
export function SwipeRow({ label, onPress, onDelete, style, children }: Props) {
  const { dangerFill } = usePalette();
  const still = useMotionReduced();
  const swipe = useRef<Swipeable>(null);
  const [revealed, setRevealed] = useState(false);
  // With a mouse, the release that ends a swipe is also a press.
  const dragged = useRef(false);
  const row = { label, style, children };
  if (!onDelete) return <Touch {...row} onPress={() => onPress()} />;

  function remove() {
    swipe.current?.close();
    onDelete?.();
  }

  function press() {
    if (dragged.current) return;
    if (revealed) swipe.current?.close();
    else onPress();
  }

  function startDrag() {
    dragged.current = true;
    setRevealed(true);
  }

  return (
    <Swipeable
      ref={swipe}
      overshootRight={false}
      animationOptions={still ? AT_ONCE : undefined}
      useNativeAnimations={motion.useNativeDriver}
      onSwipeableOpenStartDrag={startDrag}
      onSwipeableCloseStartDrag={startDrag}
      onSwipeableClose={() => setRevealed(false)}
      renderRightActions={() => (
        <View style={styles.actions}>
          {revealed && (
            <Touch
              label="Delete"
              onPress={remove}
              style={[styles.remove, { backgroundColor: dangerFill }]}
            >
              <Icon glyph={Trash} shade="onFill" />
              <Txt type="label" shade="onFill" maxScale={1.5}>
                Delete
              </Txt>
            </Touch>
          )}
        </View>
      )}
    >
      <View {...onKeys({ Delete: remove, Backspace: remove })}>
        <Touch
          {...row}
          onPressIn={() => (dragged.current = false)}
          onPress={press}
          accessibilityActions={[{ name: 'delete', label: 'Delete' }]}
          onAccessibilityAction={event => event.nativeEvent.actionName === 'delete' && remove()}
        />
      </View>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  actions: { width: 92, paddingLeft: space.sm },
  remove: { ...flow.center, flex: 1, borderRadius: corners.row },
});
