import memoize from 'lodash-es/memoize';
import * as v from 'valibot';
import { bounds } from '../../utils/bounds';
import { isDayKey } from '../../utils/days';
import { conditions, methods } from './records';

// What each field of an export may hold. A message finishes the sentence "It must be …".

export const EXPORT_FORMAT = 1;

const MAX_TEXT = 20_000;
const MAX_ID = 200;

const textThat = (passes: (text: string) => boolean, expected: string) =>
  v.custom<string>(value => typeof value === 'string' && passes(value), expected);

const whole = (least: number, most = Number.MAX_SAFE_INTEGER) =>
  v.custom<number>(
    value => Number.isInteger(value) && Number(value) >= least && Number(value) <= most,
    most === Number.MAX_SAFE_INTEGER
      ? `a whole number, ${least} or more`
      : `a whole number from ${least} to ${most}`,
  );

const oneOf = <const T extends readonly string[]>(options: T) =>
  v.picklist(options, options.map(option => `"${option}"`).join(' or '));

const listOf = <T extends v.GenericSchema>(member: T) => v.array(member, 'a list');

/** Fields that this version does not know are kept. */
const shape = <T extends v.ObjectEntries>(fields: T) => v.looseObject(fields, 'an object');

/** Absent and null both give the fallback. */
const or = <T extends v.GenericSchema, const F>(schema: T, fallback: F) =>
  v.optional(
    v.pipe(
      v.nullable(schema),
      v.transform(value => (value ?? fallback) as NonNullable<v.InferOutput<T>> | F),
    ),
    fallback === undefined ? undefined : null,
  ) as v.GenericSchema<unknown, v.InferOutput<T> | F>;

const extra = <T extends v.GenericSchema>(schema: T) => or(schema, undefined);

const isDay = memoize(isDayKey);
const OWN_INSTANT = /^[\d-]{10}T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;
const ISO_INSTANT =
  /^([\d-]{10})[T ](\d\d:\d\d)(?::(\d\d)(?:[.,](\d+))?)? ?(?:Z|([+-]\d\d):?(\d\d)?)$/i;

/** An ISO time as this app writes it, in UTC, or '' when it names no instant. */
function inUtc(text: string): string {
  if (!isDay(text.slice(0, 10))) return '';
  if (OWN_INSTANT.test(text)) return text;
  const [, day, clock, seconds = '00', fraction = '', hours = '+00', minutes = '00'] =
    ISO_INSTANT.exec(text) ?? [];
  const millis = fraction.padEnd(3, '0').slice(0, 3);
  const time = day ? Date.parse(`${day}T${clock}:${seconds}.${millis}${hours}:${minutes}`) : NaN;
  return isNaN(time) ? '' : new Date(time).toISOString();
}

const AN_INSTANT = 'a date and time with its zone, such as 2027-01-06T14:30:00Z';
const instant = v.pipe(
  v.string(AN_INSTANT),
  v.transform(inUtc),
  // An edit is stamped after the version that it replaces, so the last year leaves no room.
  v.check(utc => utc >= '0' && utc < '9999', AN_INSTANT),
);

const A_DAY = 'a date such as 2027-01-06';
const day = textThat(isDay, A_DAY);
const dayOfTime = v.pipe(
  v.string(A_DAY),
  v.transform(text => text.replace(/^(.{10})[T ]\d\d:\d\d.*/i, '$1')),
  day,
);

const text = textThat(value => value.length <= MAX_TEXT, `text of up to ${MAX_TEXT} characters`);
const id = textThat(
  value => value !== '' && value.length <= MAX_ID,
  `text of 1 to ${MAX_ID} characters`,
);
const plainFileName = textThat(
  // eslint-disable-next-line no-control-regex
  name => /^[^/\\\x00-\x1f]{1,255}$/.test(name) && !/^\.+$/.test(name),
  'a file name with no folder',
);
const flag = v.boolean('true or false');
const price = whole(0, bounds.maxCents);
const difference = whole(-bounds.maxCents, bounds.maxCents);
/** Worked out from typed numbers, so it may pass what a form takes. */
const derived = whole(0);

const stamps = {
  id,
  createdAt: instant,
  updatedAt: instant,
  deletedAt: or(instant, null),
  deviceId: text,
};

const line = shape({
  itemId: id,
  name: text,
  units: derived,
  costCents: derived,
  costUnknown: extra(flag),
});

const rung = {
  ...stamps,
  dayKey: day,
  cardCount: whole(1, bounds.maxCards),
  cardNames: listOf(text),
  notes: or(text, ''),
  lines: extra(listOf(line)),
  otherCostCents: extra(derived),
  addedLater: extra(flag),
};

const deal = { ...rung, method: extra(oneOf(methods)) };

export const recordSchemas = {
  orders: shape({
    kind: oneOf(['sale']),
    ...rung,
    totalCents: price,
    method: oneOf(methods),
    inventoryItemIds: listOf(id),
    costBasisCents: derived,
  }),
  deals: v.pipe(
    shape({ kind: oneOf(['buyin', 'tradein']) }),
    v.variant('kind', [
      shape({
        kind: v.literal('buyin'),
        ...deal,
        paidCents: price,
        tradeDiffCents: or(difference, 0),
      }),
      shape({
        kind: v.literal('tradein'),
        ...deal,
        paidCents: or(price, 0),
        tradeDiffCents: difference,
      }),
    ]),
  ),
  inventory: shape({
    ...stamps,
    name: text,
    setName: or(text, null),
    condition: oneOf(conditions),
    buyCents: derived,
    sellCents: price,
    quantity: derived,
    acquiredAt: dayOfTime,
    status: oneOf(['in_stock', 'sold']),
    soldOrderId: or(id, null),
    notes: or(text, ''),
    dealId: extra(id),
    batchId: extra(id),
    lotCents: extra(derived),
    lotWeight: extra(derived),
    costUnknown: extra(flag),
  }),
  photos: shape({
    ...stamps,
    ownerType: oneOf(['order', 'deal', 'inventory']),
    ownerId: id,
    fileName: plainFileName,
    width: derived,
    height: derived,
    dayKey: day,
  }),
  dailyCosts: shape({ ...stamps, dayKey: day, label: text, amountCents: price }),
};

const anyList = v.custom<unknown[]>(Array.isArray, 'a list');

export const headSchema = shape({
  format: v.literal(EXPORT_FORMAT, `the number ${EXPORT_FORMAT}`),
  exportedAt: instant,
  deviceId: text,
  currency: extra(textThat(code => /^[A-Z]{3}$/.test(code), 'a currency code such as USD')),
  currencyDigits: extra(whole(0, 4)),
  partial: extra(flag),
  orders: anyList,
  deals: anyList,
  inventory: anyList,
  photos: anyList,
  dailyCosts: anyList,
});
