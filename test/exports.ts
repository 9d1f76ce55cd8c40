import { planMerge } from '../src/shared/ledger/exchange/merge';
import { emptyLedger, type Ledger } from '../src/shared/ledger/model/ledger';
import { allRecords } from '../src/shared/ledger/model/lookup';
import { paced } from '../src/shared/services/pace';
import { streamOf } from '../src/shared/services/sync/byteStream';
import { readExport } from '../src/shared/services/sync/readExport';
import { writeExport } from '../src/shared/services/sync/writeExport';
import type { Shop } from './shop';

const ignore = () => {};
const AT = '2027-01-06T17:00:00.000Z';

/** The text of a ledger's export. */
export async function exportOf(ledger: Ledger, head = {}) {
  const parts: string[] = [];
  const append = async (text: string) => {
    parts.push(text);
  };
  await writeExport(ledger, { exportedAt: AT, deviceId: 'device', ...head }, append, ignore);
  return parts.join('');
}

/** Checks a file whose bytes arrive at most `piece` at a time. */
export function read(content: string | Buffer, piece = Infinity, ledger = emptyLedger) {
  const bytes = Buffer.from(content);
  const file = {
    size: bytes.length,
    read: async (at: number, length: number) =>
      bytes.toString('latin1', at, at + Math.min(length, piece)),
  };
  return readExport(streamOf(file), ledger, ignore);
}

export async function planOf(ledger: Ledger, content: string | Buffer, now = Date.parse(AT)) {
  return paced(planMerge(ledger, (await read(content, Infinity, ledger)).entries, now), ignore);
}

export async function importInto(shop: Shop, content: string) {
  const plan = await planOf(shop.ledger, content, shop.now);
  shop.merge(plan.changes);
  return plan;
}

export const send = async (from: Shop, to: Shop) => importInto(to, await exportOf(from.ledger));

/** Every record by id, as it would be stored. */
export function recordsOf(ledger: Ledger) {
  const byId = Object.fromEntries(allRecords(ledger).map(entry => [entry[1].id, entry]));
  return JSON.parse(JSON.stringify(byId));
}

const stamps = { createdAt: AT, updatedAt: AT, deletedAt: null, deviceId: 'other-app' };
const rung = { ...stamps, cardCount: 1, cardNames: ['Mew'], notes: '', dayKey: '2027-01-06' };

/** Records with only the fields that format 1 requires, as another program would write them. */
export const plain = {
  order: {
    ...rung,
    id: 'order-1',
    kind: 'sale',
    totalCents: 4000,
    method: 'venmo',
    inventoryItemIds: ['item-1'],
    costBasisCents: 1500,
  },
  deal: { ...rung, id: 'deal-1', kind: 'buyin', paidCents: 900 },
  item: {
    ...stamps,
    id: 'item-1',
    name: 'Mew',
    setName: null,
    condition: 'NM',
    buyCents: 1500,
    sellCents: 4000,
    quantity: 1,
    acquiredAt: '2027-01-02',
    status: 'sold',
    soldOrderId: 'order-1',
    notes: '',
  },
  photo: {
    ...stamps,
    id: 'photo-1',
    ownerType: 'order',
    ownerId: 'order-1',
    fileName: 'IMG 0042.jpg',
    width: 3,
    height: 4,
    dayKey: '2027-01-06',
  },
  cost: { ...stamps, id: 'cost-1', dayKey: '2027-01-06', label: 'Table', amountCents: 500 },
};

export function fileWith(fields: object) {
  const lists = { orders: [], deals: [], inventory: [], photos: [], dailyCosts: [] };
  return JSON.stringify({ format: 1, exportedAt: AT, deviceId: 'other-app', ...lists, ...fields });
}
