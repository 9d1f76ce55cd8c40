import { Keyboard, TextInput } from 'react-native';
import { useSheet, type SheetStore } from '../sheetStore';

export type TillField = 'total' | 'count';

function createTill({ steps, getValues }: SheetStore) {
  const inputs: Record<TillField, TextInput | null> = { total: null, count: null };

  /** Gives a hardware keyboard to the field that the keypad types into. A deal's values have none. */
  function focus() {
    const { keysTo, unfolded } = getValues();
    const input = inputs[keysTo === 'count' ? 'count' : 'total'];
    if (input?.isFocused() && !(unfolded && keysTo === 'amount')) return;
    // Android leaves another field's keyboard up when focus moves to one that has none.
    Keyboard.dismiss();
    if (!unfolded || keysTo !== 'amount') input?.focus();
  }

  return {
    focus,
    refs: {
      total: (input: TextInput | null) => {
        inputs.total = input;
      },
      count: (input: TextInput | null) => {
        inputs.count = input;
      },
    },
    /** The focus came to a field. Only a tap says that what follows is the total. */
    onFocus(field: TillField) {
      if ((getValues().keysTo === 'count') !== (field === 'count')) steps.aimAt(field);
    },
    onKey(key: string) {
      if (key === 'add') steps.add();
      else steps.key(key);
      focus();
    },
  };
}

export type TillControls = ReturnType<typeof createTill>;

/** How the keypad and a hardware keyboard type into the amount and the count. It never redraws. */
export function useTill(): TillControls {
  const sheet = useSheet();
  return createTill(sheet);
}
