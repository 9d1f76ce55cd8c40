import { useEffect, useMemo } from 'react';
import { Button } from '../../../design-system/components/Button';
import { Card } from '../../../design-system/components/Card';
import { Choices } from '../../../design-system/components/Choices';
import { Field } from '../../../design-system/components/Field';
import { Notice } from '../../../design-system/components/Notice';
import { Txt } from '../../../design-system/components/Txt';
import { lackingCost } from '../../../shared/ledger/exchange/stockList/costs';
import {
  withRole,
  type StockList,
} from '../../../shared/ledger/exchange/stockList/reading/stockList';
import type { ListPreview } from '../../../shared/redux/stock/importThunks';
import { CurrencySymbol } from '../../elements/forms/FormFields';
import { maxLengths } from '../../elements/forms/formRules';
import { many } from '../../elements/records/countText';
import type { CostValues } from './costForm';

interface Props {
  preview: ListPreview;
  values: CostValues;
  problem: string | undefined;
  onChange: (values: CostValues) => void;
  onReread: (list: StockList) => void;
}

/** What the cards cost, where the list does not say or may be wrong. */
export function CostCard({ preview: { list, match }, values, problem, onChange, onReread }: Props) {
  const lacking = useMemo(() => lackingCost(match), [match]);
  const costColumn = list.roles.indexOf('cost');
  const doubted = list.source?.costMayBeMarket && costColumn >= 0;
  const offered = {
    nothing: true,
    percent: lacking.priced + lacking.held > 0,
    total: lacking.added > 0,
  };
  // Another reading of the columns may leave a choice with nothing to apply to.
  const withdrawn = !offered[values.by];
  useEffect(() => {
    if (withdrawn) onChange({ ...values, by: 'nothing' });
  }, [withdrawn, values, onChange]);
  if (!doubted && lacking.added + lacking.held === 0) return null;

  const rules = (
    [
      { value: 'nothing', label: 'Unknown' },
      { value: 'percent', label: '% of price' },
      { value: 'total', label: 'Total paid' },
    ] as const
  ).filter(rule => offered[rule.value]);
  const whose = [
    lacking.added > 0 && many(lacking.added, 'new card'),
    lacking.held > 0 && `${many(lacking.held, 'item')} already here`,
  ].filter(Boolean);
  const unpriced =
    lacking.priced > 0 && lacking.priced < lacking.added
      ? ' A card with no price stays unknown.'
      : '';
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
      {whose.length > 0 && (
        <>
          <Txt shade="inkSoft">
            The list has no cost for {whose.join(' and ')}.
            {values.by === 'nothing' && ' Their profit will say “cost unknown”.'}
          </Txt>
          <Choices
            label="Cost"
            choices={rules}
            value={values.by}
            onChange={by => onChange({ ...values, by })}
          />
        </>
      )}
      {values.by === 'percent' && (
        <Field
          label="Percent of price"
          inputMode="decimal"
          placeholder="60"
          maxLength={maxLengths.count}
          value={values.percent}
          error={values.percent === '' ? undefined : problem}
          hint={`What you paid, as a share of each sell price.${unpriced}`}
          onChangeText={percent => onChange({ ...values, percent })}
        />
      )}
      {values.by === 'total' && (
        <Field
          label="Total paid"
          inputMode="decimal"
          before={<CurrencySymbol />}
          maxLength={maxLengths.amount}
          value={values.total}
          error={values.total === '' ? undefined : problem}
          hint={`Spread over ${many(lacking.added, 'new card')}, ${lacking.priced > 0 ? 'by price' : 'equally'}.${unpriced}`}
          onChangeText={total => onChange({ ...values, total })}
        />
      )}
    </Card>
  );
}
