import { Txt } from '../../../../design-system/components/Txt';
import { useMoney } from '../../../../hooks/useLedger';
import type { Outcome } from '../../../../shared/ledger/entry/outcome';
import { ProfitCover } from '../../../elements/records/ProfitCover';

/** What the record comes to for the seller, small and apart from what the customer pays. */
export function OutcomeFigure({ caption, cents, note }: Outcome) {
  const value = useMoney().show(cents);
  return (
    <ProfitCover caption={caption} note={note} profit={value} shade="inkSoft">
      {shown => (
        <>
          <Txt type="small" shade="inkSoft" align="right" maxScale={1.2}>
            {`${caption} `}
            <Txt type="strong" maxScale={1.2} testID="form-figure">
              {shown}
            </Txt>
          </Txt>
          {!!note && (
            <Txt type="small" shade="inkSoft" align="right" maxScale={1.2}>
              {note}
            </Txt>
          )}
        </>
      )}
    </ProfitCover>
  );
}
