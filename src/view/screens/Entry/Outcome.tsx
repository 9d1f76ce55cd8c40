import { useWatch } from 'react-hook-form';
import { useHistoryReady, useLedger, useMoney } from '../../../hooks/useLedger';
import { buildTransaction } from '../../../shared/ledger/changes/transactions';
import {
  certaintyLabels,
  certaintyOf,
  costToPlace,
  profitOf,
  tradeGainOf,
} from '../../../shared/ledger/costing/profit';
import { useAppStore } from '../../../shared/redux/hooks';
import { momentOf } from '../../../shared/redux/ledger/commit';
import type { DayKey } from '../../../shared/utils/days';
import { share } from '../../../shared/utils/money';
import { Refusal } from '../../../shared/utils/refusal';
import { FooterFigure } from '../../elements/forms/SaveFooter';
import { ProfitCover } from '../../elements/records/ProfitCover';
import { inputOf, type EntryForm } from './entryForm';

/** What the record will come to, worked out by the same code that saves it. */
export function Outcome({ form, dayKey }: Pick<EntryForm, 'form'> & { dayKey: DayKey }) {
  const ledger = useLedger();
  const complete = useHistoryReady();
  const money = useMoney();
  const store = useAppStore();
  const input = inputOf(
    useWatch({ control: form.control, compute: values => values }),
    dayKey,
    money,
  );
  if (input.links.length > 0 && !complete) {
    return <FooterFigure caption="Reading stock" value="…" />;
  }

  let record;
  try {
    record = buildTransaction(ledger, input, momentOf(store.getState()));
  } catch (error) {
    if (error instanceof Refusal) return <FooterFigure caption={error.message} value="—" />;
    throw error;
  }
  if (record.kind === 'buyin') {
    const each = share(record.paidCents, 1, Math.max(1, record.cardCount));
    return <FooterFigure caption="Per card" value={money.show(each)} />;
  }

  const [name, cents] =
    record.kind === 'sale'
      ? [`Profit on ${money.show(record.totalCents)}`, profitOf(record)]
      : tradeGainOf(record) > 0
        ? ['Trade gain', tradeGainOf(record)]
        : ['New cards cost', costToPlace(record)];
  const note = certaintyLabels[certaintyOf(record)];
  return (
    <ProfitCover caption={name} note={note} profit={money.show(cents)} shade="inkSoft">
      {value => <FooterFigure caption={name} value={value} note={note} />}
    </ProfitCover>
  );
}
