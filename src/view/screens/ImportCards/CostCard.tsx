import { useEffect } from 'react';
import { Button } from '../../../design-system/components/Button';
import { Card } from '../../../design-system/components/Card';
import { Choices } from '../../../design-system/components/Choices';
import { Field } from '../../../design-system/components/Field';
import { Notice } from '../../../design-system/components/Notice';
import { Txt } from '../../../design-system/components/Txt';
import { useMoney } from '../../../hooks/useLedger';
import {
  canBeBuyIn,
  intentOf,
  listOutcomeOf,
  type ImportChoices,
} from '../../../shared/ledger/exchange/stockList/choices';
import { lackingCost, totalIsFor } from '../../../shared/ledger/exchange/stockList/costs';
import type { ListOutcome } from '../../../shared/ledger/exchange/stockList/outcome';
import {
  withRole,
  type StockList,
} from '../../../shared/ledger/exchange/stockList/reading/stockList';
import type { ImportValues } from '../../../shared/ledger/stockForms/importForm';
import type { ListPreview } from '../../../shared/redux/stock/importThunks';
import type { MoneyText } from '../../../shared/utils/moneyText';
import { AmountField } from '../../elements/forms/FormFields';
import { maxLengths } from '../../elements/forms/formRules';
import { many } from '../../elements/records/countText';
import { BuyInFields } from './BuyInFields';

interface Props {
  preview: ListPreview;
  choices: ImportChoices;
  values: ImportValues;
  problem: string | undefined;
  onChange: (values: Partial<ImportValues>) => void;
  onReread: (list: StockList) => void;
}

/** Which cards a total paid goes to, and how. */
function totalHint(outcome: ListOutcome, inBuyIn: boolean, { show }: MoneyText): string {
  const { added, priced, held, heldPriced } = lackingCost(outcome);
  const { fresh, earlier } = outcome;
  const to = totalIsFor(outcome);
  const [cards, all, withPrice] = {
    added: [many(added, 'new card'), added, priced],
    held: [`${many(held, 'item')} already here, sold copies included`, held, heldPriced],
    all: [
      `${many(fresh.copies, 'new card')}, in place of the list’s costs`,
      fresh.copies,
      fresh.copies - fresh.unpriced,
    ],
  }[to] as [string, number, number];
  const some = withPrice > 0 && withPrice < all;
  const spent = to === 'all' ? earlier.allCents : earlier.unlistedCents;
  return [
    `Spread over ${cards}, ${withPrice === 0 || (some && inBuyIn) ? 'equally' : 'by price'}.`,
    some &&
      (inBuyIn ? 'That is because some have no price.' : 'A card with no price stays unknown.'),
    spent > 0 && `${show(spent)} of it is already on cards that this list brought before.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** What the cards cost, where the list does not say or may be wrong. */
export function CostCard({
  preview: { list, match },
  choices,
  values,
  problem,
  onChange,
  onReread,
}: Props) {
  const money = useMoney();
  const outcome = listOutcomeOf(match, choices);
  const lacking = lackingCost(outcome);
  const bought = intentOf(match, choices) === 'purchase' && outcome.fresh.copies > 0;
  const costColumn = list.roles.indexOf('cost');
  const doubted = list.source?.costMayBeMarket && costColumn >= 0;
  const anyLacking = lacking.added + lacking.held > 0;
  const offered = {
    nothing: true,
    percent: lacking.priced + lacking.heldPriced > 0,
    total: anyLacking || bought,
  };
  // Another reading of the list may leave a choice with nothing to apply to.
  const withdrawn = !offered[values.costBy];
  useEffect(() => {
    if (withdrawn) onChange({ costBy: 'nothing' });
  }, [withdrawn, onChange]);
  if (!doubted && !offered.total) return null;

  const rules = (
    [
      { value: 'nothing', label: anyLacking ? 'Unknown' : 'As listed' },
      { value: 'percent', label: '% of price' },
      { value: 'total', label: 'Total paid' },
    ] as const
  ).filter(rule => offered[rule.value]);
  const whose = [
    lacking.added > 0 && many(lacking.added, 'new card'),
    lacking.held > 0 && `${many(lacking.held, 'item')} already here`,
  ].filter(Boolean);
  const unpriced = lacking.priced < lacking.added ? ' A card with no price stays unknown.' : '';
  const { costRule } = choices;
  const buyInOffered = canBeBuyIn(match, choices);
  return (
    <Card title="Cost">
      {doubted && (
        <Notice
          tone="warning"
          message={`${list.source?.name} fills in the market price where you typed none, so “${list.header?.[costColumn]}” may not be what you paid.`}
        >
          <Button
            label="Use it as the sell price only"
            size="small"
            variant="outline"
            onPress={() => onReread(withRole(list, costColumn, 'price'))}
          />
        </Notice>
      )}
      {match.shared?.elsewhere && bought && costColumn >= 0 && values.costBy === 'nothing' && (
        <Notice
          tone="warning"
          message="Its buy prices are what its owner paid. Give your own Total paid."
        />
      )}
      {anyLacking && (
        <Txt shade="inkSoft">
          The list has no cost for {whose.join(' and ')}.
          {values.costBy === 'nothing' && ' Their profit will say “cost unknown”.'}
        </Txt>
      )}
      {offered.total && (
        <Choices
          label="Cost"
          choices={rules}
          value={values.costBy}
          onChange={costBy => onChange({ costBy })}
        />
      )}
      {values.costBy === 'percent' && (
        <Field
          label="Percent of price"
          inputMode="decimal"
          placeholder="60"
          maxLength={maxLengths.count}
          value={values.percent}
          error={values.percent === '' ? undefined : problem}
          hint={`What you paid, as a share of each price in the list.${unpriced}`}
          onChangeText={percent => onChange({ percent })}
        />
      )}
      {values.costBy === 'total' && (
        <AmountField
          label="Total paid"
          value={values.total}
          error={values.total === '' ? undefined : problem}
          hint={totalHint(outcome, buyInOffered && values.buyIn, money)}
          onChangeText={total => onChange({ total })}
        />
      )}
      {buyInOffered && costRule.by === 'total' && (
        <BuyInFields
          outcome={outcome}
          totalCents={costRule.cents}
          values={values}
          onChange={onChange}
        />
      )}
    </Card>
  );
}
