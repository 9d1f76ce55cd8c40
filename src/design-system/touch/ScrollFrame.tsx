import { createContext, useContext, type ReactNode, type RefObject } from 'react';
import type { View } from 'react-native';
import { overlap, type Box } from './box';
import { boxOf } from './boxOf';

type Frame = RefObject<View | null>;

/** The views that a scrolling control is seen through. */
export const ScrollFrames = createContext<readonly Frame[]>([]);

export function ScrollFrame({ frame, children }: { frame: Frame; children: ReactNode }) {
  const outer = useContext(ScrollFrames);
  return <ScrollFrames value={[...outer, frame]}>{children}</ScrollFrames>;
}

/** The part of a view that is not scrolled out of sight. */
export function seenPart(view: View | null, frames: readonly Frame[]): Box | null {
  return frames.reduce((seen, frame) => {
    const clip = boxOf(frame.current);
    return seen && clip ? overlap(seen, clip) : seen;
  }, boxOf(view));
}
