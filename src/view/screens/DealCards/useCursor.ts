import { useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import type { Cell, LineEvents } from './CardLine';
import { blankRow, isCard, isPriced, withRow, type CardRow } from './cardRows';

const keyOf = ({ index, field }: Cell) => `${field} ${index}`;

/** Where typing starts in a row: past a name that is already there. */
const startOf = (rows: readonly CardRow[], index: number): Cell => ({
  index,
  field: rows[index]?.name ? 'value' : 'name',
});

/** The field being typed in, which starts at the first card with no value and follows Enter. */
export function useCursor(rows: readonly CardRow[], onChange: (rows: CardRow[]) => void) {
  const inputs = useRef(new Map<string, TextInput | null>());
  const [cursor, setCursor] = useState(() => {
    const unpriced = rows.findIndex(row => !isPriced(row));
    return startOf(rows, unpriced < 0 ? rows.length : unpriced);
  });
  const [stage, setStage] = useState<'away' | 'arrived' | 'typing'>('arrived');
  const [opened, setOpened] = useState<number>();
  const [jump, setJump] = useState(cursor);
  useEffect(() => inputs.current.get(keyOf(jump))?.focus(), [jump]);

  const latest = useRef({ rows, onChange });
  useLayoutEffect(() => {
    latest.current = { rows, onChange };
  });

  const actions = useMemo(() => {
    const focus = (cell: Cell) => inputs.current.get(keyOf(cell))?.focus();

    function edit(index: number, patch: Partial<CardRow>) {
      // Two keys can arrive before a redraw.
      const next = withRow(latest.current.rows, index, patch);
      latest.current.rows = next;
      latest.current.onChange(next);
    }

    /** Moves to a line that may not be drawn yet. */
    function jumpTo(cell: Cell) {
      setCursor(cell);
      setJump(cell);
    }

    const events: LineEvents = {
      mounted: (cell, input) => inputs.current.set(keyOf(cell), input),
      typed({ index, field }, text) {
        setStage('typing');
        edit(index, { [field]: text });
      },
      focused(cell) {
        setCursor(cell);
        setStage('arrived');
      },
      left: () => setStage('away'),
      submitted({ index, field }) {
        const all = latest.current.rows;
        if (field === 'name') return focus({ index, field: 'value' });
        if (index >= all.length - 1 && !isCard(all[index] ?? blankRow)) return Keyboard.dismiss();
        const next = startOf(all, index + 1);
        if (inputs.current.get(keyOf(next))) focus(next);
        else jumpTo(next);
      },
      opened: setOpened,
    };
    return { events, edit, jumpTo, closeDetails: () => setOpened(undefined) };
  }, []);

  return { cursor, stage, opened, ...actions };
}
