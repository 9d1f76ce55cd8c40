import range from 'lodash-es/range';
import truncate from 'lodash-es/truncate';
import * as v from 'valibot';
import { Refusal } from '../../utils/refusal';
import { inSlices, type Steps } from '../../utils/steps';
import {
  anyList,
  flag,
  instant,
  integer,
  oneOf,
  optional,
  shape,
  text,
  textThat,
  withDefault,
  type Field,
} from '../model/fields';
import { NEWEST_FORMAT } from '../model/formats';
import type { Ledger } from '../model/ledger';
import { lists, tabledLists, type TabledList } from '../model/lists';
import { storedVersion } from '../model/lookup';
import type { StoredRecord } from '../model/records';
import { upgraded } from '../model/upgrade';
import { InvalidExport } from './invalidExport';
import { newerParts, wasDeletedSince } from './merge';

const headFields = {
  exportedAt: instant,
  deviceId: text,
  currency: optional(textThat(code => /^[A-Z]{3}$/.test(code), 'a currency code such as USD')),
  currencyDigits: optional(integer(0, 4)),
  /** Made while some of the device's records could not be read. */
  partial: optional(flag),
};

/** What an export says of itself. Other writers may give only the first two fields. */
export type ExportHead = v.InferOutput<ReturnType<typeof shape<typeof headFields>>>;

/** The spec's five lists must be there. */
const listFields = Object.fromEntries(
  tabledLists.map(list => [
    list,
    lists[list].format === 1 ? anyList : withDefault(anyList, undefined),
  ]),
) as Record<TabledList, Field<unknown[] | undefined>>;

const fileSchema = shape({
  format: oneOf(range(1, NEWEST_FORMAT + 1)),
  ...headFields,
  ...listFields,
  held: optional(anyList),
});

export interface CheckedExport {
  head: ExportHead;
  entries: StoredRecord[];
  /** In a backup: the sales and deals that were on hold, not yet checked. */
  held: unknown[];
}

function checked<T>(schema: v.GenericSchema<unknown, T>, value: unknown, where: string): T {
  const result = v.safeParse(schema, value, { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  const field = v.getDotPath(issue);
  if (field === null) throw new InvalidExport(`${where} must be ${issue.message}`);
  const found = issue.path?.at(-1)?.value;
  if (found === undefined) throw new InvalidExport(`${where} has no “${field}”`);
  const shown = truncate(JSON.stringify(found).slice(0, 50), { length: 40, omission: '…' });
  throw new InvalidExport(`${where} has ${shown} as “${field}”, which must be ${issue.message}`);
}

function refuseNewerFormat(format: unknown): void {
  if (!Number.isInteger(format) || Number(format) <= NEWEST_FORMAT) return;
  throw new Refusal(
    `This file is in format ${format}, from a newer version of the app. Update the app, then import it again`,
  );
}

/**
 * What to keep of a list's values while the file is read. For a record that the ledger already has,
 * or has a newer version of, that is the ledger's own: it merges the same and takes no memory. After
 * a value that is no record nothing is kept, since the file will be refused or the list ignored.
 */
export function importFilter(ledger: Ledger, name: string): (value: unknown) => unknown {
  if (name === 'held') return value => value;
  const list = tabledLists.find(each => each === name);
  const schema: Field<unknown> | undefined = list && lists[list].schema;
  let spoiled = false;
  return value => {
    if (spoiled) return undefined;
    const result = schema?.isValid(value)
      ? { success: true, output: value }
      : schema && v.safeParse(schema, value, { abortEarly: true });
    spoiled = !result?.success;
    if (!result?.success) return value;
    const incoming = upgraded([list, result.output] as StoredRecord);
    const current = storedVersion(ledger, incoming);
    // Sales and deals share a home, and one id in both lists is for the merge to refuse.
    const sameKind =
      !current || !('kind' in current[1]) || (current[1].kind === 'sale') === (list === 'orders');
    const known =
      current &&
      sameKind &&
      newerParts(ledger, incoming, current).length === 0 &&
      !wasDeletedSince(incoming, current);
    return known ? current[1] : result.output;
  };
}

/** Checks a whole parsed file, and gives its records in the form that the ledger trusts. */
export function* checkExport(file: Record<string, unknown>): Steps<CheckedExport> {
  refuseNewerFormat(file.format);
  const fields = checked(fileSchema, file, 'The file');
  const total = tabledLists.reduce((sum, list) => sum + (fields[list]?.length ?? 0), 0);
  const entries: StoredRecord[] = [];
  for (const list of tabledLists) {
    const values = fields[list] ?? [];
    const { schema, label } = lists[list];
    const end = entries.length + values.length;
    yield* inSlices(values, [entries.length / total, end / total], (slice, start) =>
      slice.forEach((value, at) => {
        const record = schema.isValid(value)
          ? value
          : checked<unknown>(schema, value, `${label} ${start + at + 1}`);
        entries.push(upgraded([list, record] as StoredRecord));
      }),
    );
    values.length = 0;
  }
  const { exportedAt, deviceId, currency, currencyDigits, partial, held = [] } = fields;
  return { head: { exportedAt, deviceId, currency, currencyDigits, partial }, entries, held };
}
