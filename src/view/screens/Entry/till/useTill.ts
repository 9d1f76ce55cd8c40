import { useMemo } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { useMoney } from '../../../../hooks/useLedger';
import type { Direction } from '../../../../shared/ledger/reports/recordText';
import type { MoneyText } from '../../../../shared/utils/moneyText';
import { isEven, linkedUnits, type EntryForm, type Slot } from '../entryForm';
import { afterKey } from './keypadText';

function createTill({ form, change }: EntryForm, money: MoneyText) {
  const inputs: Record<Slot, TextInput | null> = { amount: null, count: null };
  // The first key replaces a value that the seller has not just typed, as on a till.
  let typing: { slot: Slot; text: string; units: number } | null = null;
  // Typing an amount into an even trade goes back to this.
  let payer: Direction = form.getValues('direction') === 'paid' ? 'paid' : 'received';

  function typeAmount(text: string) {
    const values = form.getValues();
    const direct = isEven(values) && { direction: payer };
    // An emptied price follows cards linked later, but does not jump back while it is retyped.
    const amountSet = text !== '' || values.links.length > 0 || values.kind !== 'sale';
    change({ amount: text, amountSet, ...direct });
  }

  function type(slot: Slot, text: string) {
    if (slot === 'count') change({ count: text });
    else typeAmount(text);
    typing = { slot, text, units: linkedUnits(form.getValues()) };
  }

  function focus(slot = form.getValues('slot')) {
    if (inputs[slot]?.isFocused()) return;
    // Android leaves another field's keyboard up when focus moves to one that has none.
    Keyboard.dismiss();
    inputs[slot]?.focus();
  }

  /** The field holds what the seller has just typed into it, with no card linked since. */
  function isTyping(slot: Slot) {
    const values = form.getValues();
    const followsCards = slot === 'amount' && !values.amountSet;
    const untouched = typing?.text === values[slot] && typing.units === linkedUnits(values);
    return typing?.slot === slot && untouched && !followsCards;
  }

  return {
    type,
    focus,
    isTyping,
    refs: {
      amount: (input: TextInput | null) => {
        inputs.amount = input;
      },
      count: (input: TextInput | null) => {
        inputs.count = input;
      },
    },
    onFocus(slot: Slot) {
      if (slot === form.getValues('slot')) return;
      typing = null;
      change({ slot });
    },
    onKey(key: string) {
      const slot = form.getValues('slot');
      const kept = key === 'backspace' || isTyping(slot) ? form.getValues(slot) : '';
      type(slot, afterKey(kept, key, slot === 'amount' ? money.digits : 0));
      focus(slot);
    },
    onDirection(direction: Direction) {
      if (direction === 'even') return change({ direction, amount: '', amountSet: true });
      payer = direction;
      change({ direction, amountSet: true });
    },
    /** After another choice, the keypad goes on to a price that is still missing. */
    askForAmount() {
      if (form.getValues('amount') === '') focus('amount');
    },
  };
}

export type Till = ReturnType<typeof createTill>;

/** How the keypad and a hardware keyboard type into the amount and the count. It never redraws. */
export function useTill({ form, change }: EntryForm): Till {
  const money = useMoney();
  return useMemo(() => createTill({ form, change }, money), [change, form, money]);
}
