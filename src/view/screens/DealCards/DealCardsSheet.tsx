import { useCallback, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Sheet } from '../../../design-system/components/Sheet';
import { Txt } from '../../../design-system/components/Txt';
import { useDraft } from '../../../hooks/useDraft';
import { useHistoryReady, useLedger, useMoney } from '../../../hooks/useLedger';
import { useSave } from '../../../hooks/useSave';
import type { ScreenProps } from '../../../navigation/routes';
import { costToPlace } from '../../../shared/ledger/costing/profit';
import { spreadCost } from '../../../shared/ledger/costing/spread';
import { kindLabels, type Deal } from '../../../shared/ledger/model/records';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { storeDealItems } from '../../../shared/redux/ledger/recordThunks';
import { showToast } from '../../../shared/redux/session/toastSlice';
import { newId } from '../../../shared/services/ids';
import { percentOf } from '../../../shared/utils/money';
import { Refusal } from '../../../shared/utils/refusal';
import { counted } from '../../../shared/utils/text';
import { FooterFigure, SaveFooter } from '../../elements/forms/SaveFooter';
import { WaitingNotice } from '../../elements/shell/StorageNotice';
import { CardList } from './CardList';
import { packRows, problemOf, readRows, rowsFor, unpackRows, type ReadRows } from './cardRows';
import { overText, rateText } from './dealText';
import { FreeRoom } from './FreeRoom';
import { ListHeader } from './ListHeader';

const TITLE = 'Add cards to inventory';

interface Values {
  batchId: string;
  /** See `packRows`. */
  rows: string;
}

function Stocking(props: { deal: Deal; restored?: object; onClose: () => void }) {
  const { deal, restored, onClose } = props;
  const dispatch = useAppDispatch();
  const money = useMoney();
  const [defaultValues] = useState(
    () =>
      (restored as Values | undefined) ?? {
        batchId: newId(),
        rows: packRows(rowsFor(deal.cardNames, deal.cardCount)),
      },
  );
  const form = useForm<Values>({ defaultValues });
  const { batchId } = defaultValues;
  const { save, saving, failure } = useSave(form);
  const draft = useDraft({ form, noun: 'list', target: () => ({ id: batchId, updatedAt: null }) });
  const [refusals, setRefusals] = useState(0);

  const rows = unpackRows(useWatch({ control: form.control, name: 'rows' }));
  const read = readRows(rows, money);
  const needs = { name: true, value: read.valueCents > 0 };
  const totalCents = costToPlace(deal);
  const costsOf = useCallback(
    (cards: ReadRows['cards']) => spreadCost(totalCents, cards).costs,
    [totalCents],
  );
  const rate = percentOf(totalCents, read.valueCents);

  async function record() {
    if (rows.some(row => problemOf(row, needs, money))) return setRefusals(refusals + 1);
    if (read.cards.length === 0) throw new Refusal('Enter a card, or close the list');
    const { overCents } = spreadCost(totalCents, read.cards);
    if (overCents > 0) throw new Refusal(overText(deal.kind, overCents, money));
    const incoming = read.cards.map((card, at) => ({ ...card, id: at ? newId() : batchId }));
    await dispatch(storeDealItems({ dealId: deal.id, batchId, rows: incoming }));
    dispatch(showToast(`${counted(read.count, 'card')} added to inventory`));
    draft.finish();
  }

  return (
    <Sheet
      tall
      ownScroll
      title={TITLE}
      header={<ListHeader title={TITLE} read={read} />}
      onClose={onClose}
      footer={
        <SaveFooter saving={saving} failure={failure} onDone={() => save(record)}>
          <FooterFigure
            caption={rate === null ? 'Cost to spread' : rateText(rate, read.valueCents, money)}
            value={money.show(totalCents)}
          />
        </SaveFooter>
      }
    >
      <CardList
        {...{ rows, costsOf, needs, refusals }}
        onChange={next => form.setValue('rows', packRows(next))}
        tools={
          <Txt type="small" shade="inkSoft" maxScale={1.2}>
            The {kindLabels[deal.kind].toLowerCase()} is saved. Its cost is spread by value, which
            becomes each card’s sell price.
          </Txt>
        }
      >
        <FreeRoom rows={read.cards.length} />
      </CardList>
    </Sheet>
  );
}

/** The cards of a deal that is already stored. */
export function DealCardsSheet({ route: { params }, navigation }: ScreenProps<'DealCards'>) {
  const complete = useHistoryReady();
  const deal = useLedger().deals.get(params.deal.id);
  if (complete && deal) {
    return <Stocking deal={deal} restored={params.restored} onClose={navigation.goBack} />;
  }
  return (
    <Sheet title={TITLE} onClose={navigation.goBack}>
      <WaitingNotice />
    </Sheet>
  );
}
