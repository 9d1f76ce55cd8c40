import { Blank } from '../../../design-system/components/Blank';
import { Button } from '../../../design-system/components/Button';
import { useOpenNew } from '../../../hooks/useOpenNew';
import { kindLabels, type Kind } from '../../../shared/ledger/model/records';
import { kindLooks } from '../../elements/records/kindLooks';

/** The empty state of a list of one kind of record. */
export function KindBlank({ kind }: { kind: Kind }) {
  const open = useOpenNew();
  const { glyph, action } = kindLooks[kind];
  return (
    <Blank glyph={glyph} hint={`No ${kindLabels[kind].toLowerCase()}s yet — tap ${action}`}>
      <Button
        label={action}
        variant={kind === 'sale' ? 'gold' : 'blue'}
        onPress={() => open.entry({ kind })}
      />
    </Blank>
  );
}
