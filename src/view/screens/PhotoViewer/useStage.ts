import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Animated } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { glide } from '../../../design-system/glide';
import type { PhotoSize } from '../../../shared/ledger/photos/photos';
import {
  AT_REST,
  restaged,
  swipeOf,
  withinBounds,
  zoomedAbout,
  type Point,
  type Pose,
} from './zoom';

const DOUBLE_TAP_SCALE = 2.5;
/** How much of a drag past the first or last photo is followed. */
const RESISTANCE = 0.3;

interface Options {
  stage: PhotoSize;
  photo: PhotoSize;
  /** Whether there is a photo that many places on. */
  has: (step: number) => boolean;
  onTurn: (step: number) => void;
  onClose: () => void;
  onTap: () => void;
}

/** The viewer's movement: its gestures, the same moves for keys and buttons, and what to draw. */
export function useStage({ stage, photo, has, onTurn, onClose, onTap }: Options) {
  const [values] = useState(() => ({
    scale: new Animated.Value(1),
    x: new Animated.Value(0),
    y: new Animated.Value(0),
    /** How far the row of photos has moved, in pages. */
    slide: new Animated.Value(0),
    /** How far the photo has been pulled down. */
    drop: new Animated.Value(0),
  }));
  const [page, setPage] = useState(0);
  const [zoomed, setZoomed] = useState(false);
  const pose = useRef(AT_REST);
  const drag = useRef<'move' | 'turn' | 'drop'>('move');
  const pinching = useRef(false);

  function place(wanted: Pose, how: 'now' | 'gliding') {
    pose.current = withinBounds(wanted, photo, stage);
    for (const key of ['scale', 'x', 'y'] as const) {
      if (how === 'now') values[key].setValue(pose.current[key]);
      else glide(values[key], pose.current[key]);
    }
    setZoomed(pose.current.scale > 1);
  }

  const lastStage = useRef(stage);
  const onStageChange = useEffectEvent(() => {
    if (pose.current.scale > 1) {
      place(restaged(pose.current, photo, lastStage.current, stage), 'now');
    }
    lastStage.current = stage;
  });
  useEffect(() => onStageChange(), [stage.width, stage.height]);

  const movedBy = (x: number, y: number) => ({
    ...pose.current,
    x: pose.current.x + x,
    y: pose.current.y + y,
  });

  function zoom(factor: number, focus: Point = { x: stage.width / 2, y: stage.height / 2 }) {
    place(zoomedAbout(pose.current, factor, focus, stage), 'gliding');
  }

  const toggleZoom = (focus?: Point) => zoom(pose.current.scale > 1 ? 0 : DOUBLE_TAP_SCALE, focus);

  /** Goes on to a neighbour, or slides back where there is none. */
  function turn(step: number) {
    const taken = has(step) ? step : 0;
    glide(values.slide, page + taken);
    if (taken === 0) return;
    place(AT_REST, 'now');
    setPage(page + taken);
    onTurn(taken);
  }

  /** A sideways drag turns the page unless a zoomed photo still has somewhere to go. */
  function dragFor(x: number, y: number) {
    if (pinching.current) return 'move';
    if (Math.abs(x) <= Math.abs(y)) return pose.current.scale > 1 ? 'move' : 'drop';
    const next = withinBounds(movedBy(Math.sign(x), 0), photo, stage);
    return Math.abs(next.x - pose.current.x) < 0.01 ? 'turn' : 'move';
  }

  const touchedAt = useRef<Point>({ x: 0, y: 0 });
  const pan = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onBegin(({ x, y }) => {
      touchedAt.current = { x, y };
    })
    .onStart(({ x, y, numberOfPointers }) => {
      const from = touchedAt.current;
      drag.current = numberOfPointers > 1 ? 'move' : dragFor(x - from.x, y - from.y);
    })
    .onChange(({ changeX, changeY, translationX, translationY }) => {
      if (drag.current === 'move') place(movedBy(changeX, changeY), 'now');
      else if (drag.current === 'drop') values.drop.setValue(Math.max(0, translationY));
      else {
        const give = has(-Math.sign(translationX)) ? 1 : RESISTANCE;
        values.slide.setValue(page - (give * translationX) / stage.width);
      }
    })
    .onEnd(({ translationX, translationY, velocityX, velocityY }, completed) => {
      if (drag.current === 'turn') {
        turn(completed ? -swipeOf(translationX, velocityX, stage.width) : 0);
      } else if (drag.current === 'drop') {
        if (completed && swipeOf(translationY, velocityY, stage.height * 0.6) > 0) onClose();
        else glide(values.drop, 0);
      }
    });

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onStart(() => {
      pinching.current = true;
      drag.current = 'move';
      glide(values.slide, page);
      glide(values.drop, 0);
    })
    .onChange(({ scaleChange, focalX, focalY, numberOfPointers }) => {
      // As one finger lifts, the focus jumps to the other.
      if (numberOfPointers < 2) return;
      place(zoomedAbout(pose.current, scaleChange, { x: focalX, y: focalY }, stage), 'now');
    })
    .onFinalize(() => {
      pinching.current = false;
    });

  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(40)
    .onEnd(({ x, y }, completed) => completed && toggleZoom({ x, y }));

  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(10)
    .onEnd((_, completed) => completed && onTap());

  return {
    ...values,
    /** The place of the current photo in the row, counted from the one that was opened. */
    page,
    zoomed,
    gesture: Gesture.Race(Gesture.Simultaneous(pan, pinch), Gesture.Exclusive(doubleTap, tap)),
    turn,
    zoom,
    toggleZoom,
    move: (x: number, y: number) => place(movedBy(x, y), 'gliding'),
  };
}
