import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../design-system/components/Button';
import { FigureLine } from '../../../design-system/components/Figures';
import { Icon } from '../../../design-system/components/Icon';
import { Touch } from '../../../design-system/components/Touch';
import { Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';

const PAGE = 20;

interface Props {
  label: string;
  count: number;
  note?: string | null;
  /** What opening it is for. */
  invitation: string;
  /** Draws so many of its records. */
  children: (most: number) => ReactNode;
}

/** A line of an import's summary, which opens to the records that it counts, a page at a time. */
export function FoldedCount({ label, count, note, invitation, children }: Props) {
  const [shown, setShown] = useState(0);
  const line = <FigureLine label={label} value={String(count)} note={note} />;
  if (count === 0) return line;
  return (
    <>
      <Touch
        label={[label, count, note, invitation].filter(Boolean).join(' ')}
        aria-expanded={shown > 0}
        onPress={() => setShown(shown > 0 ? 0 : PAGE)}
      >
        {line}
        <View style={flow.row}>
          <Txt type="label" shade="link" style={flow.shrink}>
            {invitation}
          </Txt>
          <Icon glyph={shown > 0 ? ChevronUp : ChevronDown} shade="link" size={18} />
        </View>
      </Touch>
      {shown > 0 && children(shown)}
      {shown > 0 && count > shown && (
        <Button
          label="Show more"
          variant="text"
          size="small"
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </>
  );
}
