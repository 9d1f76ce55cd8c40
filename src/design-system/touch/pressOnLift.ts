import type { GestureResponderEvent } from 'react-native';

/** A phone presses a control as the finger lifts, and needs no help. */
export function pressOnLift(_event: GestureResponderEvent): void {}
