import sumBy from 'lodash-es/sumBy';
import { useState } from 'react';
import { Choices } from '../../../design-system/components/Choices';
import { Field } from '../../../design-system/components/Field';
import { Overlay } from '../../../design-system/components/Overlay';
import { Sheet } from '../../../design-system/components/Sheet';
import { Txt } from '../../../design-system/components/Txt';
import { useLedger, useMoney } from '../../../hooks/useLedger';
import { useSave } from '../../../hooks/useSave';
import { costAtRate } from '../../../shared/ledger/changes/estimates';
import type { Order } from '../../../shared/ledger/model/records';
import { usualRates } from '../../../shared/ledger/reports/offer';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { showToast } from '../../../shared/redux/session/toastSlice';
import { estimateSales } from '../../../shared/redux/stock/bulkThunks';
import { counted } from '../../../shared/utils/text';
import { typedRate } from '../../../shared/utils/typedText';
import { FooterFigure, SaveFooter } from '../../elements/forms/SaveFooter';
import { percentText } from '../../elements/records/percentText';
import { WorkProgress } from '../../elements/shell/WorkProgress';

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
      const change = await dispatch(estimateSales(sales, rate));
      dispatch(
        showToast(`${counted(change.steps.length, 'sale')} costed at ${percentText(rate)}`, change),
      );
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
              value={
                rate === undefined
                  ? '—'
                  : money.show(sumBy(sales, sale => costAtRate(ledger, sale, rate) ?? 0))
              }
            />
          </SaveFooter>
        }
      >
        <Txt shade="inkSoft">
          Each card with no link and no cost counts at this percentage of its part of the price.
          Stock does not change, and linking the card later replaces the estimate.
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
        <WorkProgress of={['estimate']} />
      </Sheet>
    </Overlay>
  );
}
