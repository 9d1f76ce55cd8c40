import castArray from 'lodash-es/castArray';
import { perObject } from '../../utils/memo';
import { withAbout, type About, type Field, type Fields } from './fields';

// A record's schema says of each field whether it is typed or worked out, which format brought it,
// and its label. What follows from that is here, so no other file lists a record's fields.

type Values = Record<string, unknown>;

/** A field that the seller types, under the label that the screens give it. */
export const typed = <T>(label: string, field: Field<T>) => withAbout(field, { label });

/** A cache of the costing: always, or in the records that pass a test. */
export const workedOut = <T, R>(field: Field<T>, when: (record: R) => boolean = () => true) =>
  withAbout(field, { workedOut: when });

/** A field that older formats lack. With a test, only the values that pass it need this format. */
export const since = <T, R>(
  format: number,
  field: Field<T>,
  when: (value: T, record: R) => boolean = () => true,
) => withAbout(field, { format: (value: T, record: R) => (when(value, record) ? format : 1) });

/** Makes a function that gives those of an object's fields that pass a test. */
function fieldsThat(matter: (about: About) => unknown) {
  const pick = perObject((fields: Fields) =>
    Object.entries(fields).flatMap(([name, { about }]) => (matter(about) ? { name, about } : [])),
  );
  return ({ fieldsOf }: About, record: unknown) => (fieldsOf ? pick(fieldsOf(record)) : []);
}

const withFormat = fieldsThat(about => about.format ?? about.fieldsOf);

/** The oldest format that can say all that a value says. */
export function formatOfValue(about: About, value: unknown, record?: unknown): number {
  if (value === undefined) return 1;
  let format = about.format?.(value as never, record as never) ?? 1;
  for (const member of about.fieldsOf ? castArray(value) : []) {
    for (const field of withFormat(about, member)) {
      format = Math.max(format, formatOfValue(field.about, (member as Values)[field.name], member));
    }
  }
  return format;
}

const withAmounts = fieldsThat(
  ({ unit, fieldsOf }) => unit === 'money' || unit === 'count' || fieldsOf,
);

/** All the amounts and counts in a value, added up whatever their signs. */
export function magnitudeOfValue(about: About, value: unknown): number {
  if (typeof value === 'number') return Math.abs(value);
  let sum = 0;
  for (const member of value ? castArray(value) : []) {
    for (const field of withAmounts(about, member)) {
      sum += magnitudeOfValue(field.about, (member as Values)[field.name]);
    }
  }
  return sum;
}

const withCaches = fieldsThat(about => about.workedOut ?? about.fieldsOf);

/** A value less all that is worked out in it. */
export function typedPartOf(about: About, value: unknown): unknown {
  if (!about.fieldsOf || !value) return value;
  if (Array.isArray(value)) return value.map(member => typedPartOf(about, member));
  const part = { ...(value as Values) };
  for (const field of withCaches(about, value)) {
    const isCache = field.about.workedOut?.(value as never);
    part[field.name] = isCache ? undefined : typedPartOf(field.about, part[field.name]);
  }
  return part;
}

const withLabels = fieldsThat(about => about.label);

/** An object's labelled fields, in the order of its schema.  */
export function labelledFields(about: About, record: object) {
  return withLabels(about, record).map(field => ({
    label: field.about.label ?? '',
    about: field.about,
    value: (record as Values)[field.name],
  }));
}
