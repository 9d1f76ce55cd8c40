import { View } from 'react-native';
import { Heading, Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { useMoney } from '../../../hooks/useLedger';
import { counted } from '../../../shared/utils/text';
import type { ReadRows } from './cardRows';

interface Props {
  caption: string;
  cents: number;
  align?: 'right';
}

export function HeaderFigure({ caption, cents, align }: Props) {
  const value = useMoney().show(cents);
  return (
    <View accessible role="group" aria-label={`${caption}: ${value}`} style={flow.shrink}>
      <Txt type="caption" shade="inkSoft" align={align} maxScale={1.3}>
        {caption}
      </Txt>
      <Txt type="amount" shade="link" align={align} maxScale={1.3}>
        {value}
      </Txt>
    </View>
  );
}

/** A list's title and its running total, up where no keyboard reaches. */
export function ListHeader({ title, read }: { title: string; read: ReadRows }) {
  return (
    <View style={flow.row}>
      <Heading maxScale={1.2} style={flow.fill}>
        {title}
      </Heading>
      <HeaderFigure
        caption={`${counted(read.count, 'card')} worth`}
        cents={read.valueCents}
        align="right"
      />
    </View>
  );
}
