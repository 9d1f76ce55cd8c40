import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { flow } from '../layout';
import { Icon } from './Icon';
import { Touch } from './Touch';

interface Props {
  label: string;
  ticked: boolean;
  onChange: (ticked: boolean) => void;
  /** What stands beside the box. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** One of a list, of which any number can be chosen. */
export function Tick({ label, ticked, onChange, children, style }: Props) {
  return (
    <Touch
      role="checkbox"
      label={label}
      aria-checked={ticked}
      onPress={() => onChange(!ticked)}
      style={[children ? flow.row : flow.center, style]}
    >
      <Icon glyph={ticked ? SquareCheck : Square} shade={ticked ? 'link' : 'inkSoft'} />
      {children}
    </Touch>
  );
}
