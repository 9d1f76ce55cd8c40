import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useFieldArray, useForm, useWatch } from 'react-hook-form';
import { Button } from '../../../design-system/components/Button';
import { Notice } from '../../../design-system/components/Notice';
import { Sheet } from '../../../design-system/components/Sheet';
import { Txt } from '../../../design-system/components/Txt';
import { useDraft } from '../../../hooks/useDraft';
import { useHistoryReady, useLedger, useMoney } from '../../../hooks/useLedger';
import { useSave } from '../../../hooks/useSave';
import type { ScreenProps } from '../../../navigation/routes';
import { freeLimits, usedSlots } from '../../../shared/ledger/changes/limits';
import { untrackedOf } from '../../../shared/ledger/costing/profit';
import { spreadCost } from '../../../shared/ledger/costing/spread';
import { kindLabels, type Deal } from '../../../shared/ledger/model/records';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { storeDealItems } from '../../../shared/redux/ledger/recordThunks';
import { selectPremium } from '../../../shared/redux/ledger/selectors';
import { showToast } from '../../../shared/redux/session/toastSlice';
import { percentOf } from '../../../shared/utils/money';
import { Refusal } from '../../../shared/utils/refusal';
import { counted } from '../../../shared/utils/text';
import { resolverOf } from '../../elements/forms/formRules';
import { FooterFigure, SaveFooter } from '../../elements/forms/SaveFooter';
import { WaitingNotice } from '../../elements/shell/StorageNotice';
import {
  dealCardsSchema,
  incomingRows,
  newRow,
  startingValues,
  type DealCardsValues,
} from './dealCardsForm';
import { IncomingCard } from './IncomingCard';

const TITLE = 'Add cards to inventory';

function CardList({
  deal,
  restored,
  onClose,
}: {
  deal: Deal;
  restored?: object;
  onClose: () => void;
}) {
  const dispatch = useAppDispatch();
  const money = useMoney();
  const { save, saving, failure } = useSave();
  const [start] = useState(() => (restored as DealCardsValues | undefined) ?? startingValues(deal));
  const form = useForm<DealCardsValues>({
    defaultValues: start,
    resolver: resolverOf(() => dealCardsSchema(money)),
  });
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'rows' });
  const draft = useDraft({
    form,
    noun: 'list',
    target: ({ rows }) => ({ id: rows[0]?.itemId ?? '', updatedAt: null }),
  });

  const ledger = useLedger();
  const premium = useAppSelector(selectPremium);
  const [room] = useState(() => Math.max(0, freeLimits.item - usedSlots(ledger, 'item')));
  // Fixed when the list opens: saving places the cost, and the rows must not jump as it closes.
  const [totalCents] = useState(() => untrackedOf(ledger, deal));
  const spread = spreadCost(totalCents, incomingRows(useWatch({ control, name: 'rows' }), money));
  const percent = percentOf(totalCents, spread.sellTotalCents);
  const remark =
    spread.overCents > 0
      ? `Costs are ${money.show(spread.overCents)} over`
      : spread.untrackedCents > 0
        ? `${money.show(spread.untrackedCents)} left untracked`
        : null;

  async function record({ batchId, rows }: DealCardsValues) {
    const incoming = incomingRows(rows, money);
    const unpriced = incoming[spread.unpriced[0] ?? -1];
    if (unpriced) throw new Refusal(`Give ${unpriced.name} a sell price or a cost`);
    await dispatch(storeDealItems({ dealId: deal.id, batchId, rows: incoming }));
    dispatch(showToast(`${counted(rows.length, 'item')} added to inventory`));
    draft.finish();
  }

  return (
    <Sheet
      tall
      title={TITLE}
      onClose={onClose}
      footer={
        <SaveFooter
          saving={saving}
          failure={failure}
          onDone={() => save(form.handleSubmit(record))}
        >
          <FooterFigure
            caption={
              percent === null
                ? 'Cost to spread'
                : `${percent}% of ${money.show(spread.sellTotalCents)} sell total`
            }
            value={money.show(totalCents)}
            note={remark}
          />
        </SaveFooter>
      }
    >
      <Txt shade="inkSoft">
        The {kindLabels[deal.kind].toLowerCase()} is saved. Its cost is spread by sell price; type a
        row’s cost to fix it.
      </Txt>
      {!premium && fields.length > room && (
        <Notice
          tone="gold"
          message={`The free plan has room for ${room} of these ${counted(fields.length, 'row')}. Remove some, or tap Done to see Premium`}
        />
      )}
      {fields.map((field, index) => (
        <IncomingCard
          key={field.itemId}
          control={control}
          index={index}
          onRemove={fields.length > 1 ? remove : undefined}
          costCents={spread.costs[index] ?? 0}
          unpriced={spread.unpriced.includes(index)}
        />
      ))}
      <Button label="Add a row" glyph={Plus} variant="outline" onPress={() => append(newRow())} />
    </Sheet>
  );
}

export function DealCardsSheet({ route: { params }, navigation }: ScreenProps<'DealCards'>) {
  const complete = useHistoryReady();
  const deal = useLedger().deals.get(params.deal.id);
  if (complete && deal) {
    return <CardList deal={deal} restored={params.restored} onClose={navigation.goBack} />;
  }
  return (
    <Sheet title={TITLE} onClose={navigation.goBack}>
      <WaitingNotice />
    </Sheet>
  );
}
