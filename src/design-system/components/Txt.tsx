import { useContext } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { inBrowser } from '../inBrowser';
import { TextCap } from '../layout';
import { usePalette } from '../palette';
import { ownTextScale } from '../textScale';
import type { Shade } from '../tokens/colors';
import { faces, typeScale, type TypeName } from '../tokens/type';

export function fontOf(name: TypeName, maxScale = Infinity): TextStyle {
  const { size, line, face, tracking } = typeScale[name];
  const scale = Math.min(ownTextScale, maxScale);
  return {
    fontFamily: faces[face],
    fontSize: size * scale,
    lineHeight: line * scale,
    letterSpacing: tracking,
  };
}

/** The lower of a text's own cap and the one that it is inside. Undefined where there is neither. */
export function useMaxScale(own = Infinity): number | undefined {
  const most = Math.min(own, useContext(TextCap));
  return most === Infinity ? undefined : most;
}

interface Props extends TextProps {
  type?: TypeName;
  shade?: Shade;
  align?: 'left' | 'center' | 'right';
  /** How far the reader's text size may enlarge text that is already large or cannot wrap. */
  maxScale?: number;
}

export function Txt({ type = 'body', shade = 'ink', align, maxScale, style, ...rest }: Props) {
  const color = usePalette()[shade];
  const most = useMaxScale(maxScale);
  return (
    <Text
      maxFontSizeMultiplier={most}
      style={[fontOf(type, most), { color, textAlign: align }, style]}
      {...rest}
    />
  );
}

export function Heading({ level = 2, ...rest }: Props & { level?: 1 | 2 | 3 }) {
  return <Txt role="heading" type="header" {...inBrowser({ 'aria-level': level })} {...rest} />;
}
