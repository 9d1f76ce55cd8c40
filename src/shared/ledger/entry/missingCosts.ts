import { derivedId } from '../../utils/derivedId';
import { Refusal } from '../../utils/refusal';
import { saveTransaction } from '../changes/transactions';
import type { Ledger } from '../model/ledger';
import { findTransaction } from '../model/lookup';
import { isLive, type StoredRecord, type TransactionRef } from '../model/records';
import type { Moment } from '../model/stamps';
import { inputOf, problemsOf } from './saving';
import { entryOfRecord, type EntryContext } from './state';
import { reduceEntry, type StepArguments, type StepName } from './steps';

// Needs cost changes one line of a stored sale at a time, by the steps of the sheet that would edit it.

/** The sale after one step of its sheet. */
export function saleAfterStep<Name extends StepName>(
  context: EntryContext & { ledger: Ledger },
  ref: TransactionRef,
  moment: Moment,
  name: Name,
  ...rest: StepArguments<Name>
): StoredRecord[] {
  const { ledger, money } = context;
  const sale = findTransaction(ledger, ref);
  if (!sale || !isLive(sale)) throw new Refusal('That sale has been deleted');
  const onItsDay = { ...context, dayKey: sale.dayKey };
  const formId = derivedId(moment.deviceId, moment.now);
  const entry = reduceEntry(entryOfRecord(ledger, sale, formId, money), onItsDay, name, ...rest);
  const problem = entry.refusal ?? problemsOf(entry, money).mine?.message;
  if (problem) throw new Refusal(problem);
  return saveTransaction(ledger, inputOf(entry, onItsDay), moment);
}
