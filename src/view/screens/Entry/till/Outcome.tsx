import { memo } from 'react';
import { Txt } from '../../../../design-system/components/Txt';
import { ProfitCover } from '../../../elements/records/ProfitCover';

export interface OutcomeText {
  caption: string;
  value: string;
  note?: string | null;
}

/** What the record comes to for the seller, small and apart from what the customer pays. */
export const Outcome = memo(function Figure({ caption, value, note }: OutcomeText) {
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
});
