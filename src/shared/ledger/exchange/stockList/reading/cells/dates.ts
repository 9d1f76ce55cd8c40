import { addDays, isDayKey, type DayKey } from '../../../../../utils/dates/days';

export type DateOrder = 'monthFirst' | 'dayFirst';

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const YEAR_FIRST = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)(?!\d)/;
const YEAR_LAST = /^(\d\d?)([-/.]) ?(\d\d?)\2 ?(\d{4}|\d\d)(?!\d)/;
const DAY_THEN_NAME = /^(\d\d?)\.?[ -]([a-z]{3})[a-z]*[.,]?[ -](\d{4}|\d\d)(?!\d)/;
const NAME_THEN_DAY = /^([a-z]{3})[a-z]*\.? (\d\d?),? (\d{4})(?!\d)/;
/** Spreadsheets count days from here. */
const SERIAL_ZERO = '1899-12-30';

function dayOf(year = '', month: string | number = '', day = ''): DayKey | undefined {
  const key = `${year.padStart(4, '20')}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isDayKey(key) ? key : undefined;
}

const monthOf = (name = '') => MONTHS.indexOf(name) + 1;

/** The day in a cell, or undefined when it holds none. */
export function readDay(cell: string, order: DateOrder): DayKey | undefined {
  const text = cell.trim().toLowerCase();
  let parts;
  if ((parts = YEAR_FIRST.exec(text))) return dayOf(parts[1], parts[2], parts[3]);
  if ((parts = DAY_THEN_NAME.exec(text))) return dayOf(parts[3], monthOf(parts[2]), parts[1]);
  if ((parts = NAME_THEN_DAY.exec(text))) return dayOf(parts[3], monthOf(parts[1]), parts[2]);
  if ((parts = YEAR_LAST.exec(text))) {
    const [, first, mark, second, year] = parts;
    const dayFirst = order === 'dayFirst' || mark === '.';
    return dayFirst ? dayOf(year, second, first) : dayOf(year, first, second);
  }
  return /^[3-6]\d{4}(?:\.\d+)?$/.test(text) ? addDays(SERIAL_ZERO, parseInt(text, 10)) : undefined;
}

/** The order that a column's dates show, or else a date that could be read either way. */
export function dateOrderIn(cells: Iterable<string>): { order?: DateOrder; doubtful?: string } {
  const orders = new Set<DateOrder>();
  let doubtful: string | undefined;
  for (const cell of cells) {
    const [monthFirst, dayFirst] = [readDay(cell, 'monthFirst'), readDay(cell, 'dayFirst')];
    if (monthFirst === dayFirst) continue;
    if (monthFirst && dayFirst) doubtful ??= cell.trim();
    else orders.add(monthFirst ? 'monthFirst' : 'dayFirst');
  }
  return orders.size === 1 ? { order: [...orders][0] } : { doubtful };
}
