import { useCallback, useMemo, useRef } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../design-system/components/Button';
import { FieldMessage, Input } from '../../../design-system/components/Field';
import { Sheet } from '../../../design-system/components/Sheet';
import { Toggle } from '../../../design-system/components/Toggle';
import { Touch } from '../../../design-system/components/Touch';
import { Txt } from '../../../design-system/components/Txt';
import { keepsFocus } from '../../../design-system/keys';
import { flow } from '../../../design-system/layout';
import { space } from '../../../design-system/tokens/space';
import { useMoney } from '../../../hooks/useLedger';
import { methodLabels } from '../../../shared/ledger/model/records';
import { directionLabels } from '../../../shared/ledger/reports/recordText';
import type { DayKey } from '../../../shared/utils/days';
import type { MoneyText } from '../../../shared/utils/moneyText';
import { typedCents } from '../../../shared/utils/typedText';
import { CurrencySymbol } from '../../elements/forms/FormFields';
import { maxLengths } from '../../elements/forms/formRules';
import { SaveFooter } from '../../elements/forms/SaveFooter';
import { kindLooks } from '../../elements/records/kindLooks';
import { isEven, type EntryForm, type EntryValues } from '../Entry/entryForm';
import { BackButton } from '../Entry/inFront';
import type { Till } from '../Entry/till/useTill';
import { CardList, type CardListHandle } from './CardList';
import { packRows, readRows, type CardRow } from './cardRows';
import { FreeRoom } from './FreeRoom';
import { HeaderFigure, ListHeader } from './ListHeader';
import { MyCards } from './MyCards';
import {
  followedRate,
  listToStock,
  needsOf,
  offerIn,
  rowsOf,
  sidesOf,
  withListClosed,
  withRate,
} from './pricing';
import { OwnRateButton, RateChips } from './RateChips';
import { useNewDealCosts } from './useDealCosts';

const TITLE = 'Price the cards';

interface Props extends EntryForm {
  till: Till;
  dayKey: DayKey;
  saving: boolean;
  failure: string | undefined;
  onDone: () => unknown;
}

type FooterProps = Omit<Props, 'change' | 'dayKey'> & { values: EntryValues };

function TradeSides({ values, onMine }: { values: EntryValues; onMine: () => void }) {
  const money = useMoney();
  const { theirsCents, mineCents } = sidesOf(values, money);
  const offer = offerIn(values, money);
  return (
    <View style={styles.sides}>
      <HeaderFigure
        caption={offer ? `Their cards, ${offer.text}` : 'Their cards'}
        cents={offer?.cents ?? theirsCents}
      />
      <Touch label={`My cards: ${money.show(mineCents)}`} onPress={onMine} style={styles.mine}>
        <HeaderFigure caption="My cards" cents={mineCents} align="right" />
      </Touch>
    </View>
  );
}

/** "70% of $200.00 · Cash"; "They paid me $40.00 · Venmo"; "Even trade". */
function captionOf(values: EntryValues, money: MoneyText): string {
  if (isEven(values)) return 'Even trade';
  const cents = typedCents(money, values.amount);
  const amount =
    values.kind === 'tradein' && cents !== undefined
      ? `${directionLabels[values.direction]} ${money.show(cents)}`
      : (offerIn(values, money)?.text ?? kindLooks[values.kind].amount);
  return `${amount} · ${values.parts.length > 0 ? 'Split' : methodLabels[values.method]}`;
}

/** The amount, which follows the rate until it is typed over, beside the deal's own Done. */
function Footer({ form, till, values, ...save }: FooterProps) {
  const money = useMoney();
  const { errors } = useFormState({ control: form.control, name: ['amount', 'count', 'parts'] });
  const count = errors.count && `Card count: ${errors.count.message}`;
  return (
    <View style={styles.footer}>
      <Txt type="label" shade="inkSoft" maxScale={1.2}>
        {captionOf(values, money)}
      </Txt>
      <FieldMessage error={errors.amount?.message ?? errors.parts?.message ?? count} />
      <SaveFooter {...save}>
        <Input
          label={kindLooks[values.kind].amount}
          type="amount"
          inputMode="decimal"
          selectTextOnFocus={!values.amountSet && values.amount !== ''}
          maxLength={maxLengths.amount}
          before={<CurrencySymbol />}
          value={values.amount}
          invalid={errors.amount !== undefined}
          onChangeText={text => till.type('amount', text)}
        />
      </SaveFooter>
    </View>
  );
}

/** A new deal's cards and the offer for them. It stands in for the entry sheet, with its Done. */
export function PriceSheet({ form, change, till, dayKey, ...save }: Props) {
  const money = useMoney();
  const values = useWatch({ control: form.control, compute: all => all });
  const costsOf = useNewDealCosts(values, dayKey);
  const rows = rowsOf(values);
  const read = readRows(rows, money);
  const trade = values.kind === 'tradein';

  const list = useRef<CardListHandle>(null);
  const showMine = useCallback(() => list.current?.showEnd(), []);
  const close = useCallback(() => change(withListClosed(form.getValues())), [change, form]);
  const choose = useCallback(
    (rate: number) => change(withRate(form.getValues(), rate)),
    [change, form],
  );
  function setRows(next: CardRow[]) {
    const { pricing } = form.getValues();
    change({ pricing: pricing && { ...pricing, rows: packRows(next) } });
  }

  const chosen = followedRate(values);
  const rates = useMemo(
    () => (
      <View {...keepsFocus} style={styles.rates}>
        <RateChips chosen={chosen} onChoose={choose} />
        <OwnRateButton onChoose={choose} />
      </View>
    ),
    [choose, chosen],
  );

  return (
    <Sheet
      tall
      ownScroll
      title={TITLE}
      header={
        trade ? (
          <TradeSides values={values} onMine={showMine} />
        ) : (
          <ListHeader title={TITLE} read={read} />
        )
      }
      onClose={close}
      footer={<Footer {...save} {...{ form, till, values }} />}
    >
      <BackButton onPress={close} />
      <CardList
        ref={list}
        {...{ rows, costsOf }}
        onChange={setRows}
        needs={needsOf(values)}
        refusals={values.pricing?.refusals ?? 0}
        tools={rates}
      >
        <FreeRoom rows={listToStock(values, money)?.rows.length ?? 0} />
        {trade && <MyCards {...{ form, change, till, dayKey }} onFocus={showMine} />}
        {read.priced && (
          <Toggle
            label="Add cards to inventory"
            value={values.addToInventory}
            onChange={addToInventory => change({ addToInventory })}
          />
        )}
        <Button label="Payment, photos and notes" variant="outline" size="small" onPress={close} />
      </CardList>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sides: { ...flow.row, justifyContent: 'space-between' },
  mine: { justifyContent: 'center' },
  rates: { ...flow.row, gap: 6 },
  footer: { gap: space.xs, marginTop: -space.xs },
});
