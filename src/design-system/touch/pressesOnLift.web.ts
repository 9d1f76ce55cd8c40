import type { TouchEvent } from 'react';

/**
 * Props that press a control as the finger lifts. A browser otherwise draws a frame and imitates a
 * mouse before it clicks, which takes a quarter of a tap's time.
 */
export const pressesOnLift: object = {
  onTouchEnd(event: TouchEvent<HTMLElement>) {
    const { cancelable, currentTarget, touches, changedTouches } = event;
    const finger = changedTouches[0];
    // A touch that has scrolled cannot be cancelled.
    if (!cancelable || !finger || touches.length > 0) return;
    if (!currentTarget.contains(document.elementFromPoint(finger.clientX, finger.clientY))) return;
    event.preventDefault();
    currentTarget.click();
  },
};
