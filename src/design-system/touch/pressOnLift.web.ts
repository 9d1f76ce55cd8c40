import type { TouchEvent } from 'react';

/**
 * Presses a control as the finger lifts. A browser otherwise draws a frame and imitates a mouse
 * before it clicks, which takes a quarter of a tap's time.
 */
export function pressOnLift(event: TouchEvent<HTMLElement>): void {
  const { cancelable, currentTarget, touches, changedTouches } = event;
  const finger = changedTouches[0];
  // A touch that has scrolled cannot be cancelled.
  if (!cancelable || !finger || touches.length > 0) return;
  if (!currentTarget.contains(document.elementFromPoint(finger.clientX, finger.clientY))) return;
  event.preventDefault();
  currentTarget.click();
}
