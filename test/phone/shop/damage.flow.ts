import { phone } from '../../fakes/phoneFiles';
import { generateRecords } from '../../generate';
import { threeDayShow } from '../../threeDayShow';
import { expect, test } from '../fixture';
import { alerts, headings, said, today, words } from '../sight';
import { openSync, RECORD, tab } from '../steps';
import { day, importTo, saved, TODAY } from './steps';

const threeDays = () => generateRecords({ orders: 3, ordersPerDay: 1, today: TODAY });

/** Opens the app again, with one of the ledger's files refusing to be read. */
async function launchWithout(app, name) {
  phone.unreadable.add(`${phone.documents}/ledger/${name}.jsonl`);
  await app.launch();
}

test('a store that cannot be opened offers Retry', async ({ launch }) => {
  const app = await launch({ entries: threeDays() });
  phone.put(`${phone.documents}/ledger/journal.jsonl`, '');
  await launchWithout(app, 'journal');
  expect(headings(app)).toEqual(['Your records did not open']);
  await app.wait(1000);
  phone.unreadable.clear();
  await app.tap('Retry');
  expect(app.names(RECORD)).toHaveLength(1);
});

test('records of a newer version are refused, not damaged', async ({ launch }) => {
  const app = await launch({ files: { 'ledger/header.jsonl': '\n{"format":4}' } });
  expect(words(app)).toContain('saved by a newer version');
});

test('torn settings and a torn header: the seller is told, and asked for the currency', async ({
  launch,
}) => {
  const [[, sale]] = threeDays();
  const app = await launch({
    entries: [['orders', { ...sale, totalCents: 4500 }]],
    files: { 'ledger/header.jsonl': '\n{"format":1,"curr' },
    values: new Map([['draft', '{"route":{"na']]),
  });
  expect(headings(app)).toEqual(['Which currency are your books in?']);
  await app.fill('Currency code', 'jpy ');
  expect(words(app)).toContain('will look like ¥4,500');
  await app.tap('Open my records');
  expect(today(app).revenue).toBe('¥4,500');
  expect(alerts(app)).toEqual([expect.stringContaining('The form that was open was damaged')]);

  app.device.values.set('settings', '{"appearance":"sys');
  await app.launch();
  expect(today(app).revenue).toBe('¥4,500');
  expect(alerts(app)).toEqual([expect.stringContaining('The stored settings were damaged')]);
});

test('damaged lines are reported, and the records around them open', async ({ launch }) => {
  const entries = threeDays();
  const [, order] = entries[0];
  const undated = { ...order, id: 'undated', dayKey: '2027-01-01', createdAt: '2027-01-0#' };
  const files = {
    'ledger/2027-01-01.jsonl': `\n["orders",{"id"###\n${JSON.stringify(['orders', undated])}`,
  };
  const app = await launch({ entries, files });
  expect(alerts(app)).toEqual([expect.stringContaining('2 damaged lines')]);
  await app.tap('Dismiss', tab('History'));
  expect(app.names(RECORD)).toHaveLength(3);

  await app.tap(tab('Analytics'));
  expect((await saved(app, 'Share report')).fileName).toMatch(/-partial\.csv$/);
  expect(words(app)).toContain('This report is partial');
  await openSync(app);
  expect(words(app)).toContain('2 damaged lines (2027-01-01)');
  expect((await saved(app, 'Export')).fileName).toMatch(/-partial\.json$/);
  await app.tap('Nothing is missing now');
  expect(words(app)).not.toContain('damaged');
  expect((await saved(app, 'Export')).fileName).not.toContain('partial');
});

test('an unread day is not shown as empty', async ({ launch }) => {
  const app = await launch({ entries: threeDayShow() });
  await launchWithout(app, '2027-01-02');
  await app.tap(tab('History'), 'Calendar', day('January 2, 2027'));
  expect(words(app)).toContain('This needs the records that cannot be read');
  expect(said(app, day('January 2, 2027'))).toBe('January 2, 2027');
  await expect(app.tap('Next day with records')).rejects.toThrow('is disabled');
  expect(words(app)).not.toContain('No records on this day');
});

test('with a day unreadable, Export waits for a choice and is marked partial', async ({
  launch,
}) => {
  const entries = generateRecords({ orders: 4, ordersPerDay: 2, today: TODAY });
  const app = await launch({ entries });
  await launchWithout(app, '2027-01-05');
  await openSync(app);
  for (const name of ['Export', 'Import']) {
    await expect(app.tap(name)).rejects.toThrow('is disabled');
  }
  await app.tap('Go on without them');
  const { text } = await saved(app, 'Export');
  expect(words(app)).toContain('Exported 3 records');
  expect(words(app)).toContain('This export is partial');

  const other = await launch();
  await importTo(other, text, () => expect(words(other)).toContain('This export is partial'));
});
