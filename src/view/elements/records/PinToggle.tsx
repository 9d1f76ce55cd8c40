import { Toggle } from '../../../design-system/components/Toggle';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { changeSettings } from '../../../shared/redux/session/settingsSlice';

/** Offers an item in every new sale. A pin is this device's setting, so the item is not restamped. */
export function PinToggle({ itemId }: { itemId: string }) {
  const dispatch = useAppDispatch();
  const pins = useAppSelector(state => state.settings.pinnedIds);
  const others = pins.filter(id => id !== itemId);
  return (
    <Toggle
      label="Pin to the sale sheet"
      value={pins.includes(itemId)}
      onChange={on => dispatch(changeSettings({ pinnedIds: on ? [...others, itemId] : others }))}
    />
  );
}
