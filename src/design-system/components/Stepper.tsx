import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { IconButton } from './Button';
import { Input, type InputProps } from './Field';

interface Props extends Omit<InputProps, 'before' | 'after' | 'align'> {
  /** The names of the two buttons. */
  stepLabels: [down: string, up: string];
  onStep: (by: 1 | -1) => void;
}

/** A count that can be typed or stepped. */
export function Stepper({ stepLabels: [down, up], onStep, ...input }: Props) {
  return (
    <Input
      inputMode="numeric"
      selectTextOnFocus
      type="amount"
      {...input}
      align="center"
      before={
        <IconButton
          label={down}
          glyph={Minus}
          look="bare"
          shade="link"
          onPress={() => onStep(-1)}
        />
      }
      after={
        <IconButton label={up} glyph={Plus} look="bare" shade="link" onPress={() => onStep(1)} />
      }
    />
  );
}
