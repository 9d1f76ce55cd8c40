import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../design-system/components/Button';
import { Icon } from '../../../design-system/components/Icon';
import { Touch } from '../../../design-system/components/Touch';
import { flow } from '../../../design-system/layout';
import type { Shade } from '../../../design-system/tokens/colors';
import { HIDDEN, useProfitHidden } from '../../../hooks/useProfitHidden';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { changeSettings } from '../../../shared/redux/session/settingsSlice';

interface Props {
  /** The words before and after the figure, as the children show them. */
  caption: string;
  note?: string | null;
  profit: string;
  shade: Shade;
  /** Draws the figure, or the dots that stand for it. */
  children: (value: string) => ReactNode;
}

/** A profit on a screen that customers see. A tap hides or shows all of them. */
export function ProfitCover({ caption, note, profit, shade, children }: Props) {
  const dispatch = useAppDispatch();
  const hidden = useProfitHidden();
  return (
    <Touch
      label={[hidden ? 'Show' : 'Hide', caption, !hidden && profit, note].filter(Boolean).join(' ')}
      onPress={() => dispatch(changeSettings({ profitHidden: !hidden }))}
      style={flow.row}
    >
      <View style={flow.shrink}>{children(hidden ? HIDDEN : profit)}</View>
      <Icon glyph={hidden ? EyeOff : Eye} shade={shade} size={18} />
    </Touch>
  );
}

/** For a screen's header: the way back to the figures, while they are hidden. */
export function ShowProfitButton() {
  const dispatch = useAppDispatch();
  if (!useProfitHidden()) return null;
  const show = () => dispatch(changeSettings({ profitHidden: false }));
  return <IconButton label="Show profit" glyph={EyeOff} onPress={show} />;
}
