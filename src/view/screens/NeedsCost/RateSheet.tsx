import { useState } from 'react';
import { Choices } from '../../../design-system/components/Choices';
import { Field } from '../../../design-system/components/Field';
import { Overlay } from '../../../design-system/components/Overlay';
import { Sheet } from '../../../design-system/components/Sheet';
import { Txt } from '../../../design-system/components/Txt';
import { useLedger, useMoney } from '../../../hooks/useLedger';
import { useSave } from '../../../hooks/useSave';
import { giveCostAtRate } from '../../../shared/ledger/changes/missingCosts';
import type { Order } from '../../../shared/ledger/model/records';
import { totalAtRate } from '../../../shared/ledger/reports/needsCost';
import { usualRates } from '../../../shared/ledger/reports/offer';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { commitWithStock } from '../../../shared/redux/ledger/commit';
import { showToast } from '../../../shared/redux/session/toastSlice';
import { counted } from '../../../shared/utils/text';
import { typedRate } from '../../../shared/utils/typedText';
import { FooterFigure, SaveFooter } from '../../elements/forms/SaveFooter';
import { percentText } from '../../elements/records/percentText';

const TITLE = 'Cost as % of price';
const choices = [50, ...usualRates].map(rate => ({ value: String(rate), label: `${rate}%` }));

/** Gives several sales a cost at once, as a share of what each sold for. */
export function RateSheet({ sales, onClose }: { sales: Order[]; onClose: () => void }) {
  const dispatch = useAppDispatch();
  const ledger = useLedger();
  const money = useMoney();
  const { save, saving, failure } = useSave();
  const [text, setText] = useState('');
  const [tried, setTried] = useState(false);
  const rate = typedRate(text);
  const these = counted(sales.length, 'sale');

  function submit() {
    if (rate === undefined) return setTried(true);
    return save(async () => {
      const change = await dispatch(
        commitWithStock((now, moment) => giveCostAtRate(now, sales, rate, moment)),
      );
      dispatch(showToast(`${these} costed at ${percentText(rate)}`, change));
      onClose();
    });
  }

  return (
    <Overlay label={TITLE} onClose={onClose}>
      <Sheet
        title={TITLE}
        onClose={onClose}
        footer={
          <SaveFooter saving={saving} failure={failure} onDone={submit}>
            <FooterFigure
              caption={`Cost of ${these}`}
              value={rate === undefined ? '—' : money.show(totalAtRate(ledger, sales, rate))}
            />
          </SaveFooter>
        }
      >
        <Txt shade="inkSoft">
          It is saved as each sale’s Other cost, and stock does not change. Linked cards keep their
          own cost, and their stickers come off the price first.
        </Txt>
        <Choices label="Usual percentages" choices={choices} value={text} onChange={setText} />
        <Field
          label="Percentage"
          inputMode="decimal"
          maxLength={6}
          value={text}
          onChangeText={setText}
          onSubmitEditing={submit}
          error={tried && rate === undefined ? 'Enter a percentage from 1 to 100' : undefined}
        />
      </Sheet>
    </Overlay>
  );
}
