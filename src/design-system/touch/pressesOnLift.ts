/** A phone presses a control as the finger lifts, and needs no help. */
export const pressesOnLift: object = {};
