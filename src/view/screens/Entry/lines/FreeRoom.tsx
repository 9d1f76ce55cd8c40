import { Notice } from '../../../../design-system/components/Notice';
import { freeLimits, usedSlots } from '../../../../shared/ledger/changes/limits';
import { useAppSelector } from '../../../../shared/redux/hooks';
import { selectLedger } from '../../../../shared/redux/ledger/selectors';
import { selectPremium } from '../../../../shared/redux/session/settingsSlice';
import { counted } from '../../../../shared/utils/text';

/** Says so while the list is typed, when the free plan cannot stock all of it. */
export function FreeRoom({ rows }: { rows: number }) {
  const room = useAppSelector(state =>
    selectPremium(state)
      ? Infinity
      : Math.max(0, freeLimits.item - usedSlots(selectLedger(state), 'item')),
  );
  if (rows <= room) return null;
  const message = `The free plan has room in inventory for ${counted(room, 'more row')}, and this list has ${rows}. Done offers Premium`;
  return <Notice tone="gold" message={message} />;
}
