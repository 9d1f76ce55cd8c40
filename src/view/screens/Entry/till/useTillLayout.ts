import clamp from 'lodash-es/clamp';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../../../../design-system/layout';
import { sizes, space } from '../../../../design-system/tokens/space';
import type { Kind } from '../../../../shared/ledger/model/records';

/** The heights of all that shares a column with the keypad's four rows. */
const FRAME = 228;
const FIELDS = 180;
const DIRECTION = 52;
const TABLET_MARGINS = 24;

/** The least width of two panes, and the least height at which one of them holds the whole till. */
const TWO_PANES = 640;
const WHOLE_TILL = 660;

/**
 * `column` on an upright phone. `panes` puts the cards beside the whole till. `low`, as on a phone
 * on its side, leaves the keypad and Done a pane to themselves.
 */
export function useTillLayout(kind: Kind) {
  const { width, height: window } = useLayout();
  const insets = useSafeAreaInsets();
  const height = window - insets.top - Math.max(0, insets.bottom - space.md);
  const arrangement = width < TWO_PANES ? 'column' : height < WHOLE_TILL ? 'low' : 'panes';
  const fields = FIELDS + (kind === 'sale' ? 0 : DIRECTION);
  const taken = FRAME + { column: fields, panes: fields + TABLET_MARGINS, low: 0 }[arrangement];
  const tallest = arrangement === 'panes' ? 96 : 62;
  return { arrangement, keyHeight: clamp(Math.floor((height - taken) / 4), sizes.target, tallest) };
}
