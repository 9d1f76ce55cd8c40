import sumBy from 'lodash-es/sumBy';
import Papa from 'papaparse';

/** A report as a spreadsheet has it: its rows, and the sum of a column, in hundredths. */
export function openReport(text: string) {
  const options = { header: true, skipEmptyLines: true };
  const { data: rows, errors } = Papa.parse<Record<string, string>>(text, options);
  if (errors.length > 0) throw new Error(errors[0]?.message);
  const cents = (heading: string) => sumBy(rows, row => Math.round(100 * Number(row[heading])));
  return { rows, cents };
}
