import { useState } from 'react';
import { Button } from '../../../../design-system/components/Button';
import type { FormLine } from '../../../../shared/ledger/entry/state';
import { counted } from '../../../../shared/utils/text';

const FIRST_SHOWN = 12;

/** The last lines of a list, so that a long one opens and grows as quickly as a short one. */
export function useLatest(lines: readonly FormLine[], wrongId: string | undefined) {
  const [most, setMost] = useState(FIRST_SHOWN);
  const wrongAt = wrongId === undefined ? -1 : lines.findIndex(line => line.id === wrongId);
  const from = Math.max(0, lines.length - most);
  // A line that stops Done comes into sight, and stays there while it is put right.
  if (wrongAt >= 0 && wrongAt < from) setMost(lines.length - wrongAt);
  const more = from > 0 && (
    <Button
      label={`Show ${counted(from, 'earlier line')}`}
      variant="text"
      size="small"
      onPress={() => setMost(most * 4)}
    />
  );
  return { from, shown: lines.slice(from), more };
}
