import { useState } from 'react';
import { Card } from '../../../design-system/components/Card';
import { Toggle } from '../../../design-system/components/Toggle';
import { noRepricing, type PriceValues } from '../../../shared/ledger/stockForms/priceForm';
import { PriceFields } from '../Inventory/PriceFields';

/** Reprice, for the list's own prices. */
export function PricesCard(props: {
  values: PriceValues;
  onChange: (values: PriceValues) => void;
}) {
  const [open, setOpen] = useState(props.values !== noRepricing);
  return (
    <Card>
      <Toggle
        label="Round or adjust the prices"
        value={open}
        onChange={on => {
          setOpen(on);
          props.onChange(noRepricing);
        }}
      />
      {open && <PriceFields {...props} />}
    </Card>
  );
}
