import { since, typed } from '../describe';
import {
  day,
  flag,
  id,
  integer,
  oneOf,
  optional,
  shape,
  text,
  textThat,
  withDefault,
  withRule,
} from '../fields';
import { dated, method, percent, price, stamps } from './common';

// What else a day holds, and the shows that name a run of days.

export const photo = shape({
  ...dated,
  ownerType: oneOf(['order', 'deal', 'inventory']),
  ownerId: id,
  fileName: textThat(
    // eslint-disable-next-line no-control-regex
    name => /^[^/\\\x00-\x1f]{1,255}$/.test(name) && !/^\.+$/.test(name),
    'a file name with no folder',
  ),
  width: integer(0),
  height: integer(0),
});

export const dailyCost = shape({
  ...dated,
  label: typed('Label', text),
  amountCents: typed('Amount', price),
  fromBox: since(2, typed('From the cash box', optional(flag)), fromBox => fromBox === true),
  /** Among shows it counts in this one alone, whatever its day. */
  showId: since(3, optional(id)),
});

/** Cash that leaves or enters the box, and is neither earned nor spent. */
export const cashMove = shape({
  ...dated,
  kind: oneOf(['takenOut', 'putIn']),
  amountCents: typed('Amount', price),
  note: typed('Note', withDefault(text, '')),
});

/** Money paid to the owner of consigned cards. */
export const payout = shape({
  ...dated,
  owner: typed('Owner', text),
  amountCents: typed('Amount', price),
  method: typed('Payment method', method),
});

export const cashCount = shape({
  ...dated,
  floatCents: typed('Float', withDefault(price, null)),
  countedCents: typed('Counted', withDefault(price, null)),
});

export const show = withRule(
  shape({
    ...stamps,
    name: typed('Name', text),
    from: typed('From', day),
    to: typed('To', day),
    /** In place of the shop's rate. */
    taxRate: since(3, typed('Sales tax', optional(percent))),
    taxAdded: since(3, typed('Added at the register', optional(flag))),
  }),
  'to',
  ({ from, to }) => from <= to,
  'no earlier than “from”',
);
