import { Notice } from '../../../design-system/components/Notice';
import { useLedger } from '../../../hooks/useLedger';
import { freeLimits, usedSlots } from '../../../shared/ledger/changes/limits';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectPremium } from '../../../shared/redux/session/settingsSlice';
import { counted } from '../../../shared/utils/text';

/** Says so while the list is typed, when the free plan cannot stock all of it. */
export function FreeRoom({ rows }: { rows: number }) {
  const ledger = useLedger();
  if (useAppSelector(selectPremium)) return null;
  const room = Math.max(0, freeLimits.item - usedSlots(ledger, 'item'));
  if (rows <= room) return null;
  const message = `The free plan has room in inventory for ${counted(room, 'more row')}, and this list has ${rows}. Done offers Premium`;
  return <Notice tone="gold" message={message} />;
}
