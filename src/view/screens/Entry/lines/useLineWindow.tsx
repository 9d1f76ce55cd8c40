import { useState } from 'react';
import { Button } from '../../../../design-system/components/Button';
import type { FormLine } from '../../../../shared/ledger/entry/state';
import { counted } from '../../../../shared/utils/text';

const MOST_SHOWN = 12;
/** A list that is already too long to show whole opens on so few. */
const OPENS_WITH = 3;

const showMore = (lines: number, noun: string, onPress: () => void) =>
  lines > 0 && (
    <Button label={`Show ${counted(lines, noun)}`} variant="text" size="small" onPress={onPress} />
  );

/**
 * The lines to draw, so that a long list opens and grows as quickly as a short one: the last few, or
 * those from the `wanted` one on. A line that was wanted stays, since it may still be typed in.
 */
export function useLineWindow(lines: readonly FormLine[], wantedId: string | undefined) {
  const [kept, keep] = useState({ from: Infinity, to: 0 });
  const wantedAt = wantedId === undefined ? -1 : lines.findIndex(line => line.id === wantedId);
  const [opened] = useState(lines.length);
  const skipped = opened > MOST_SHOWN ? Math.min(opened, lines.length) - OPENS_WITH : 0;
  const last = Math.max(0, skipped, lines.length - MOST_SHOWN);
  const start = wantedAt < 0 ? last : Math.min(wantedAt, last);
  const from = Math.min(start, kept.from);
  const to = Math.min(lines.length, Math.max(start + MOST_SHOWN, kept.to));
  if (start < last && (from < kept.from || to > kept.to)) keep({ from, to });
  const more = 3 * (to - from);
  return {
    from,
    shown: lines.slice(from, to),
    earlier: showMore(from, 'earlier line', () => keep({ from: Math.max(0, from - more), to })),
    later: showMore(lines.length - to, 'later line', () => keep({ from, to: to + more })),
  };
}
