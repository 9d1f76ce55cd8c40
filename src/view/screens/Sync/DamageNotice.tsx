import { Button } from '../../../design-system/components/Button';
import { Notice } from '../../../design-system/components/Notice';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { selectDamageOpen } from '../../../shared/redux/ledger/selectors';
import { changeSettings } from '../../../shared/redux/session/settingsSlice';
import { many } from '../../elements/records/countText';
import { fileNamesText } from '../../elements/shell/fileNamesText';

/** What a damaged line held cannot be known, so only the seller can say that it is back. */
export function DamageNotice() {
  const dispatch = useAppDispatch();
  const lines = useAppSelector(({ records }) => records.damagedLines);
  const files = useAppSelector(({ records }) => fileNamesText(records.damagedFiles));
  if (!useAppSelector(selectDamageOpen)) return null;
  return (
    <Notice
      tone="warning"
      message={`Storage holds ${many(lines, 'damaged line')} (${files}). If a record is missing, import an earlier backup or enter it again. Until then, your files are marked partial.`}
    >
      <Button
        label="Nothing is missing now"
        size="small"
        variant="outline"
        onPress={() => dispatch(changeSettings({ damagedLinesSettled: lines }))}
      />
    </Notice>
  );
}
