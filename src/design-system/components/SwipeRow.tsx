import clamp from 'lodash-es/clamp';
import Trash from 'lucide-react-native/icons/trash-2';
import { useEffect, useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { glide } from '../glide';
import { onKeys } from '../keys';
import { flow } from '../layout';
import { usePalette } from '../palette';
import { corners } from '../tokens/corners';
import { space } from '../tokens/space';
import { Icon } from './Icon';
import { Touch } from './Touch';
import { Txt } from './Txt';

interface Props {
  /** The record that it shows. A list reuses a row for another record, which shuts it. */
  id: string | undefined;
  label: string;
  onPress: () => void;
  onDelete: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

const DELETE_WIDTH = 84;
const TRAVEL = DELETE_WIDTH + space.sm;
const START_DP = 10;
/** A flick counts as the distance that it would go on for in this time. */
const COAST_SECONDS = 0.05;

const deleteAction = [{ name: 'delete', label: 'Delete' }];

function DeleteButton({ onPress }: { onPress: () => void }) {
  const backgroundColor = usePalette().dangerFill;
  return (
    <Touch label="Delete" onPress={onPress} style={[styles.remove, { backgroundColor }]}>
      <Icon glyph={Trash} shade="onFill" />
      <Txt type="label" shade="onFill" maxScale={1.5}>
        Delete
      </Txt>
    </Touch>
  );
}

/**
 * A row that a swipe to the left, the Delete key or a screen reader's action can delete. The
 * library's `Swipeable` has two handlers and five views to a row, and draws each row twice.
 */
export function SwipeRow({ id, label, onPress, onDelete, style, children }: Props) {
  const [shift] = useState(() => new Animated.Value(0));
  const [open, setOpen] = useState(false);
  // With a mouse, the release that ends a swipe is also a press.
  const [drag, setDrag] = useState<'going' | 'ended'>();
  useEffect(() => {
    if (!open) return;
    return () => {
      setOpen(false);
      glide(shift, 0);
    };
  }, [id, open, shift]);

  const from = open ? -TRAVEL : 0;
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-START_DP, START_DP])
    .onStart(() => setDrag('going'))
    .onUpdate(({ translationX }) => shift.setValue(clamp(from + translationX, -TRAVEL, 0)))
    .onEnd(({ translationX, velocityX }) => {
      const opens = from + translationX + velocityX * COAST_SECONDS < -TRAVEL / 2;
      setDrag('ended');
      setOpen(opens);
      glide(shift, opens ? -TRAVEL : 0);
    });

  function remove() {
    setOpen(false);
    onDelete();
  }

  function press() {
    if (drag) setDrag(undefined);
    else if (open) setOpen(false);
    else onPress();
  }

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false} style={styles.window}>
        {(open || drag === 'going') && <DeleteButton onPress={remove} />}
        <Animated.View
          {...onKeys({ Delete: remove, Backspace: remove })}
          style={{ transform: [{ translateX: shift }] }}
        >
          <Touch
            label={label}
            style={style}
            onPressIn={() => setDrag(undefined)}
            onPress={press}
            accessibilityActions={deleteAction}
            onAccessibilityAction={event => event.nativeEvent.actionName === 'delete' && remove()}
          >
            {children}
          </Touch>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  window: { overflow: 'hidden' },
  remove: {
    ...flow.center,
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: DELETE_WIDTH,
    borderRadius: corners.row,
  },
});
