import truncate from 'lodash-es/truncate';
import * as v from 'valibot';
import { Refusal } from '../../utils/refusal';
import { inSlices, type Steps } from '../../utils/steps';
import type { Ledger } from '../model/ledger';
import { asStored, type StoredRecord } from '../model/records';
import { EXPORT_FORMAT, headSchema, recordSchemas } from '../model/schemas';

export const listNames = ['orders', 'deals', 'inventory', 'photos', 'dailyCosts'] as const;
type ListName = (typeof listNames)[number];
type RecordIn<List extends ListName> = Extract<StoredRecord, [List, unknown]>[1];

/** Typed so that a field added to a record must be added to its schema. */
const schemas: { [List in ListName]: v.GenericSchema<unknown, Complete<RecordIn<List>>> } =
  recordSchemas;
type Complete<T> = T & Record<keyof T, unknown>;

export const recordLabels: Record<ListName, string> = {
  orders: 'Order',
  deals: 'Deal',
  inventory: 'Inventory item',
  photos: 'Photo',
  dailyCosts: 'Daily cost',
};

/** What an export says of itself. Other writers may give only the first two. */
export interface ExportHead {
  exportedAt: string;
  deviceId: string;
  currency?: string;
  currencyDigits?: number;
  /** Made while some of the device's records could not be read. */
  partial?: boolean;
}

export interface CheckedExport {
  head: ExportHead;
  entries: StoredRecord[];
}

/** A damaged or foreign file. Its message is the cause. */
export class InvalidExport extends Refusal {}

/** Every record as it is stored, deleted ones included, oldest day first. */
export function allRecords(ledger: Ledger): StoredRecord[] {
  const entries: StoredRecord[] = [];
  for (const dayKey of ledger.dayKeys) {
    const day = ledger.days.get(dayKey);
    day?.transactions.forEach(record => entries.push(asStored(record)));
    day?.costs.forEach(cost => entries.push(['dailyCosts', cost]));
    day?.photos.forEach(photo => entries.push(['photos', photo]));
  }
  for (const item of ledger.items.values()) entries.push(['inventory', item]);
  return entries;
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
  if (!Number.isInteger(format) || Number(format) <= EXPORT_FORMAT) return;
  throw new Refusal(
    `This file is in format ${format}, from a newer version of the app. Update the app, then import it again`,
  );
}

/** Checks a whole parsed file, and gives its records in the form that the ledger trusts. */
export function* checkExport(file: Record<string, unknown>): Steps<CheckedExport> {
  refuseNewerFormat(file.format);
  const fields = checked(headSchema, file, 'The file');
  const total = listNames.reduce((sum, list) => sum + fields[list].length, 0);
  const entries: StoredRecord[] = [];
  for (const list of listNames) {
    const values = fields[list];
    const end = entries.length + values.length;
    yield* inSlices(values, [entries.length / total, end / total], (slice, start) =>
      slice.forEach((value, at) => {
        const where = `${recordLabels[list]} ${start + at + 1}`;
        entries.push([list, checked<unknown>(schemas[list], value, where)] as StoredRecord);
      }),
    );
    // The checked copies take the place of these.
    values.length = 0;
  }
  const { exportedAt, deviceId, currency, currencyDigits, partial } = fields;
  return { head: { exportedAt, deviceId, currency, currencyDigits, partial }, entries };
}
