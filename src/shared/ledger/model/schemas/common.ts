import { bounds } from '../../../utils/bounds';
import { since, typed, workedOut } from '../describe';
import {
  day,
  id,
  instant,
  integer,
  listOf,
  numberFrom,
  oneOf,
  optional,
  shape,
  text,
  withAbout,
  withDefault,
} from '../fields';
import { mainMethods, methods } from '../records';

export const money = (least: number, most?: number) =>
  withAbout(integer(least, most), { unit: 'money' });

export const count = (least: number, most?: number) =>
  withAbout(integer(least, most), { unit: 'count' });

/** What a form takes. */
export const price = money(0, bounds.maxCents);

/** Made from typed numbers, so it may pass what a form takes. */
export const amount = money(0);

export const method = since(
  2,
  withAbout(oneOf(methods), { unit: 'method' }),
  value => !mainMethods.some(main => main === value),
);

export const stamps = {
  id,
  createdAt: instant,
  updatedAt: instant,
  deletedAt: withDefault(instant, null),
  deviceId: text,
};

export const stamped = shape(stamps);

export const dated = { ...stamps, dayKey: day };

export const percent = withAbout(numberFrom(0, 100), { unit: 'percent' });

/** For a card or a deal. A copy that any other refund or purchase brings is in stock, deleted or not. */
export const deletion = {
  /** The refunds and purchases of its cards that were known when it was deleted. */
  arrivalsSeen: optional(listOf(id)),
};

/** The terms on which a card is sold for someone else. A card that is the seller's own has neither. */
export const consignment = {
  owner: since(3, typed('Owner', optional(text))),
  ownerRate: since(3, typed('Owner’s percentage', optional(percent))),
};

/** What the owner of a consigned card is due for the copies that a record took. */
export const debt = {
  owner: workedOut(optional(text)),
  ownerRate: workedOut(optional(percent)),
  /** The part of the cost that is owed. A sale's follows from its shares, and is not stored. */
  owedCents: workedOut(optional(amount)),
};
