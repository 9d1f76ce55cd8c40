import { Choices } from '../../../design-system/components/Choices';
import { Toggle } from '../../../design-system/components/Toggle';
import { Txt } from '../../../design-system/components/Txt';
import { useMoney, useToday } from '../../../hooks/useLedger';
import { paidForAll } from '../../../shared/ledger/exchange/stockList/costs';
import type { ListOutcome } from '../../../shared/ledger/exchange/stockList/outcome';
import { mainMethods, methodLabels, type Method } from '../../../shared/ledger/model/records';
import type { ImportValues } from '../../../shared/ledger/stockForms/importForm';
import { DateField } from '../../elements/forms/DateField';

const methodChoices = mainMethods.map(value => ({ value, label: methodLabels[value] }));

interface Props {
  outcome: ListOutcome;
  totalCents: number;
  values: ImportValues;
  onChange: (values: Partial<ImportValues>) => void;
}

/** Puts the money that a list cost in the books. */
export function BuyInFields({ outcome, totalCents, values, onChange }: Props) {
  const { show } = useMoney();
  const today = useToday();
  return (
    <>
      <Toggle
        label="Record it as a buy-in"
        value={values.buyIn}
        onChange={buyIn => onChange({ buyIn })}
      />
      <Txt type="small" shade="inkSoft">
        {values.buyIn
          ? `History gets a buy-in of ${show(paidForAll(outcome, totalCents))}.`
          : 'Without one, the cards have their cost, but the money is not in that day’s books.'}
      </Txt>
      {values.buyIn && (
        <>
          <Choices<Method>
            label="Payment method"
            choices={methodChoices}
            value={values.method}
            onChange={method => onChange({ method })}
          />
          <DateField
            label="Day bought"
            value={values.dayKey}
            max={today}
            onChange={dayKey => onChange({ dayKey })}
          />
        </>
      )}
    </>
  );
}
