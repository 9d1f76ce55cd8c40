let down = false;
let waiting: (() => void)[] = [];

export function fingerLanded() {
  down = true;
}

export function fingerLifted() {
  down = false;
  // A browser's click comes after the lift, and is aimed anew.
  for (const act of waiting) setTimeout(act, 0);
  waiting = [];
}

/** Holds back what would move the screen until no finger is on it and its press has landed. */
export function afterFinger(act: () => void) {
  waiting.push(act);
  if (!down) fingerLifted();
}
