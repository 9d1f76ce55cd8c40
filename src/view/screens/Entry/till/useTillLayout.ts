import clamp from 'lodash-es/clamp';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../../../../design-system/layout';
import { sizes, space } from '../../../../design-system/tokens/space';
import type { Kind } from '../../../../shared/ledger/model/records';

/** The heights of all that shares a column with the keypad's four rows. */
const FRAME = 228;
const FIELDS = 180;
/** From this height the pins have a row of their own. */
const ROOMY = 720;
const PINS = 50;
const TABLET_MARGINS = 24;
/** Above a keypad that has a pane to itself: the header, and one row. */
const LOW_FRAME = 152;
/** What a deal's lines and their rate take, at least, before the keys grow. */
const LINES = 360;
/** What the fields and the footer gain as their text doubles. */
const TEXT = 160;

/** The till must be in sight all at once, so its text follows the reader's size only this far. */
export const TILL_TEXT_CAP = 1.2;

/** The least width of two panes, and the least height at which one of them holds the whole till. */
const TWO_PANES = 640;
const WHOLE_TILL = 660;

/** `column` on an upright phone, `panes` on a tablet, and `low` on a phone on its side. */
export type Arrangement = 'column' | 'panes' | 'low';

export function useTillLayout(kind: Kind) {
  const { width, height: window, textScale } = useLayout();
  const insets = useSafeAreaInsets();
  const height = window - insets.top - Math.max(0, insets.bottom - space.md);
  const arrangement: Arrangement =
    width < TWO_PANES ? 'column' : height < WHOLE_TILL ? 'low' : 'panes';
  const grown = TEXT * (clamp(textScale, 1, TILL_TEXT_CAP) - 1);
  const roomy = height - grown >= ROOMY;
  const selling = kind === 'sale';
  const above = FRAME + grown + (selling ? FIELDS + (roomy ? PINS : 0) : LINES);
  const taken = { column: above, panes: above + TABLET_MARGINS, low: LOW_FRAME }[arrangement];
  const tallest = !selling ? 54 : arrangement === 'panes' ? 96 : 62;
  return {
    arrangement,
    roomy,
    keyHeight: clamp(Math.floor((height - taken) / 4), sizes.target, tallest),
  };
}
