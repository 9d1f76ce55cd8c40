import memoize from 'lodash-es/memoize';
import * as v from 'valibot';
import { isDayKey } from '../../utils/dates/days';

// What a field of a record may hold. A message finishes the sentence "It must be …".

/** What a value is, for whatever adds it up or shows it. */
type Unit = 'money' | 'count' | 'percent' | 'day' | 'method' | 'flag';

/** What is known of a field besides its type. `describe.ts` sets and reads it. */
export interface About {
  unit?: Unit;
  label?: string;
  /** The format that a value needs, where that is not the first. */
  format?: (value: never, record: never) => number;
  /** Whether it is a cache of the costing in this record. */
  workedOut?: (record: never) => boolean;
  /** For an object, or a list of them: the fields of one. */
  fieldsOf?: (member: unknown) => Fields;
}

/** A schema that tidies what other programs write, with a quick test for what is tidy already. */
export type Field<T> = v.GenericSchema<unknown, T> & {
  isValid(value: unknown): boolean;
  about: About;
};

export type Fields = Record<string, Field<unknown>>;
type Optional<F extends Fields> = {
  [Name in keyof F]: undefined extends v.InferOutput<F[Name]> ? Name : never;
}[keyof F];
type Flat<T> = { [Name in keyof T]: T[Name] };
type Shape<F extends Fields> = Flat<
  { [Name in Exclude<keyof F, Optional<F>>]: v.InferOutput<F[Name]> } & {
    [Name in Optional<F>]?: v.InferOutput<F[Name]>;
  }
>;

const MAX_TEXT = 20_000;
const MAX_ID = 200;

const field = <T>(
  schema: v.GenericSchema,
  isValid: (value: unknown) => boolean,
  about: About = {},
) => Object.assign(schema, { isValid, about }) as Field<T>;

/** The same field, with more said of it. */
export const withAbout = <T>(base: Field<T>, about: About): Field<T> => ({
  ...base,
  about: { ...base.about, ...about },
});

const valueThat = <T>(isValid: (value: unknown) => boolean, expected: string) =>
  field<T>(v.custom(isValid, expected), isValid);

export const textThat = (passes: (text: string) => boolean, expected: string) =>
  valueThat<string>(value => typeof value === 'string' && passes(value), expected);

export const integer = (least: number, most = Number.MAX_SAFE_INTEGER) =>
  valueThat<number>(
    value => Number.isInteger(value) && (value as number) >= least && (value as number) <= most,
    most === Number.MAX_SAFE_INTEGER
      ? `a whole number, ${least} or more`
      : `a whole number from ${least} to ${most}`,
  );

export const numberFrom = (least: number, most: number) =>
  valueThat<number>(
    value => typeof value === 'number' && value >= least && value <= most,
    `a number from ${least} to ${most}`,
  );

export const oneOf = <const T extends string | number>(options: readonly T[]) =>
  valueThat<T>(
    value => options.includes(value as T),
    options.map(option => JSON.stringify(option)).join(' or '),
  );

export const anyList = valueThat<unknown[]>(Array.isArray, 'a list');

export const listOf = <T>(member: Field<T>) =>
  field<T[]>(
    v.array(member, 'a list'),
    value => Array.isArray(value) && value.every(member.isValid),
    member.about,
  );

/** Fields that this version does not know are kept. */
export function shape<F extends Fields>(fields: F): Field<Shape<F>> {
  const names = Object.keys(fields);
  const tests = Object.values(fields).map(member => member.isValid);
  function isValid(value: unknown) {
    if (typeof value !== 'object' || value === null) return false;
    for (let at = 0; at < names.length; at += 1) {
      if (!tests[at]?.((value as Record<string, unknown>)[names[at] ?? ''])) return false;
    }
    return !Object.prototype.hasOwnProperty.call(value, '__proto__');
  }
  return field(v.looseObject(fields, 'an object'), isValid, { fieldsOf: () => fields });
}

/** A record whose `kind` decides its other fields. */
export function byKind<Shapes extends Record<string, Field<unknown>>>(shapes: Shapes) {
  const head = shape({ kind: oneOf(Object.keys(shapes)) });
  const shapeOf = (value: unknown) =>
    head.isValid(value) ? shapes[(value as { kind: string }).kind] : undefined;
  return field<v.InferOutput<Shapes[keyof Shapes]>>(
    v.lazy(value => shapeOf(value) ?? head),
    value => shapeOf(value)?.isValid(value) === true,
    { fieldsOf: value => shapeOf(value)?.about.fieldsOf?.(value) ?? {} },
  );
}

/** Adds a rule that one field must keep with the others. */
export function withRule<T extends object>(
  record: Field<T>,
  name: keyof T & string,
  passes: (value: T) => boolean,
  expected: string,
) {
  const rule = v.rawCheck<T>(({ dataset, addIssue }) => {
    if (!dataset.typed || passes(dataset.value)) return;
    const input = dataset.value as Record<string, unknown>;
    const path = { type: 'object', origin: 'value', input, key: name, value: input[name] } as const;
    addIssue({ message: expected, path: [path] });
  });
  return field<T>(
    v.pipe(record, rule),
    value => record.isValid(value) && passes(value as T),
    record.about,
  );
}

/** Absent and null both give the fallback. */
export const withDefault = <T, const F>(schema: Field<T>, fallback: F) =>
  field<T | F>(
    v.optional(
      v.pipe(
        v.nullable(schema),
        v.transform(value => value ?? fallback),
      ),
      fallback === undefined ? undefined : null,
    ),
    value => value === fallback || schema.isValid(value),
    schema.about,
  );

export const optional = <T>(schema: Field<T>) => withDefault(schema, undefined);

const isDay = memoize(isDayKey);
const OWN_INSTANT = /^[\d-]{10}T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;
const ISO_INSTANT =
  /^([\d-]{10})[T ](\d\d:\d\d)(?::(\d\d)(?:[.,](\d+))?)? ?(?:Z|([+-]\d\d):?(\d\d)?)$/i;

/** An ISO time as this app writes it, in UTC, or '' when it names no instant. */
function inUtc(text: string): string {
  if (!isDay(text.slice(0, 10))) return '';
  const [, day, clock, seconds = '00', fraction = '', hours = '+00', minutes = '00'] =
    ISO_INSTANT.exec(text) ?? [];
  const millis = fraction.padEnd(3, '0').slice(0, 3);
  const time = day ? Date.parse(`${day}T${clock}:${seconds}.${millis}${hours}:${minutes}`) : NaN;
  return isNaN(time) ? '' : new Date(time).toISOString();
}

const tidied = (tidy: (text: string) => string, then: Field<string>, expected: string) =>
  field<string>(
    v.pipe(v.string(expected), v.transform(tidy), v.custom<string>(then.isValid, expected)),
    then.isValid,
    then.about,
  );

const AN_INSTANT = 'a date and time with its zone, such as 2027-01-06T14:30:00Z';
// An edit is stamped after the version that it replaces, so the last year leaves no room.
const isInstant = (utc: string) => OWN_INSTANT.test(utc) && utc < '9999' && isDay(utc.slice(0, 10));
export const instant = tidied(inUtc, textThat(isInstant, AN_INSTANT), AN_INSTANT);

const A_DAY = 'a date such as 2027-01-06';
export const day = withAbout(textThat(isDay, A_DAY), { unit: 'day' });
export const dayOfTime = tidied(time => time.replace(/^(.{10})[T ]\d\d:\d\d.*/i, '$1'), day, A_DAY);

export const text = textThat(
  value => value.length <= MAX_TEXT,
  `text of up to ${MAX_TEXT} characters`,
);
export const id = textThat(
  value => value !== '' && value.length <= MAX_ID,
  `text of 1 to ${MAX_ID} characters`,
);
export const flag = withAbout(
  valueThat<boolean>(value => typeof value === 'boolean', 'true or false'),
  { unit: 'flag' },
);
