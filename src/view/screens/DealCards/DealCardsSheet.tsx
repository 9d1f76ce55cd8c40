import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '../../../design-system/components/Button';
import { Sheet } from '../../../design-system/components/Sheet';
import { Txt } from '../../../design-system/components/Txt';
import { useDraft } from '../../../hooks/useDraft';
import { useEditEntry } from '../../../hooks/useEditEntry';
import { useHistoryReady, useLedger, useMoney } from '../../../hooks/useLedger';
import { HIDDEN } from '../../../hooks/useProfitHidden';
import { useSave } from '../../../hooks/useSave';
import type { ScreenProps } from '../../../navigation/routes';
import { itemIdsFor, itemsOfDeal, spreadRows } from '../../../shared/ledger/changes/dealCards';
import { costToPlace } from '../../../shared/ledger/costing/profit';
import { kindLabels, type Deal } from '../../../shared/ledger/model/records';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { storeDealItems } from '../../../shared/redux/ledger/recordThunks';
import { showToast } from '../../../shared/redux/session/toastSlice';
import { newId } from '../../../shared/services/ids';
import { percentOf } from '../../../shared/utils/money';
import { Refusal } from '../../../shared/utils/refusal';
import { counted } from '../../../shared/utils/text';
import { FooterFigure, SaveFooter } from '../../elements/forms/SaveFooter';
import { WaitingNotice } from '../../elements/shell/StorageNotice';
import { CardList } from './CardList';
import { isCard, packRows, problemOf, readRows, rowsFor, unpackRows } from './cardRows';
import { rateText } from './dealText';
import { FreeRoom } from './FreeRoom';
import { ListHeader } from './ListHeader';
import { useCostsHidden } from './useDealCosts';
import type { CostsOf } from './useRowCosts';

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
  const ledger = useLedger();
  const editEntry = useEditEntry();
  const [existing] = useState(() => itemsOfDeal(ledger, deal));
  const [defaultValues] = useState(
    () =>
      (restored as Values | undefined) ?? {
        batchId: newId(),
        rows: packRows(existing.length > 0 ? [] : rowsFor(deal.cardNames, deal.cardCount)),
      },
  );
  const form = useForm<Values>({ defaultValues });
  const { save, saving, failure, clearFailure } = useSave(form);
  const draft = useDraft({
    form,
    noun: 'list',
    target(values) {
      const name = unpackRows(values.rows).find(isCard)?.name ?? '';
      return { id: itemIdsFor(ledger, deal.id, [name])[0] ?? '', updatedAt: null };
    },
  });
  const [refusals, setRefusals] = useState(0);

  // Only one form is kept at a time, so an edit of the deal takes this list's place until it ends.
  const editing = useAppSelector(state => state.session.entry.request !== null);
  const afterEdit = useEffectEvent(() => {
    draft.keep();
    clearFailure();
  });
  useEffect(() => (editing ? () => afterEdit() : undefined), [editing]);

  const rows = unpackRows(useWatch({ control: form.control, name: 'rows' }));
  const read = readRows(rows, money);
  const needs = {
    name: true,
    value: read.valueCents > 0 || existing.some(item => item.sellCents > 0),
  };
  const totalCents = costToPlace(deal);
  const hidden = useCostsHidden(deal.kind);
  const costsOf = useCallback<CostsOf>(
    cards => (hidden ? [] : spreadRows(ledger, deal, cards).costs),
    [deal, hidden, ledger],
  );
  const rate = existing.length > 0 || hidden ? null : percentOf(totalCents, read.valueCents);

  async function record() {
    if (rows.some(row => problemOf(row, needs, money))) return setRefusals(refusals + 1);
    if (read.cards.length === 0) throw new Refusal('Enter a card, or close the list');
    // The next launch knows a stored list by its first card, so the draft must be up to date.
    await draft.keep();
    const list = { dealId: deal.id, batchId: defaultValues.batchId, rows: read.cards };
    const change = await dispatch(storeDealItems(list));
    dispatch(showToast(`${counted(read.count, 'card')} added to inventory`, change));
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
            value={hidden ? HIDDEN : money.show(totalCents)}
          />
        </SaveFooter>
      }
    >
      <CardList
        {...{ rows, costsOf, needs, refusals }}
        onChange={next => form.setValue('rows', packRows(next))}
        tools={
          <Txt type="small" shade="inkSoft" maxScale={1.2}>
            {existing.length > 0
              ? `These join the ${counted(existing.length, 'item')} that the deal already has. Its cost is spread again over them all.`
              : `The ${kindLabels[deal.kind].toLowerCase()} is saved. Its cost is spread by value, which becomes each card’s sell price.`}
          </Txt>
        }
      >
        <FreeRoom rows={read.cards.length} />
        {deal.kind === 'tradein' && (
          <Button
            label="Edit the trade"
            variant="outline"
            size="small"
            onPress={() => editEntry(deal)}
          />
        )}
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
