import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../design-system/components/Button';
import { FigureLine } from '../../../design-system/components/Figures';
import { Icon } from '../../../design-system/components/Icon';
import { Touch } from '../../../design-system/components/Touch';
import { Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { usePalette } from '../../../design-system/palette';
import { corners } from '../../../design-system/tokens/corners';
import { space } from '../../../design-system/tokens/space';
import type { Overwrite } from '../../../shared/ledger/exchange/merge';
import { isLive } from '../../../shared/ledger/model/records';
import { changesIn, nameOf, type Wording } from './overwriteText';

const PAGE = 20;
const MORE = 'See what changes';

interface Props {
  overwrites: Overwrite[];
  note?: string | null;
  wording: Wording;
}

/** The summary's Updated line, which opens to each record and what changes in it. */
export function Overwrites({ overwrites, note, wording }: Props) {
  const { well } = usePalette();
  const [shown, setShown] = useState(0);
  const count = String(overwrites.length);
  const line = <FigureLine label="Updated" value={count} note={note} />;
  if (overwrites.length === 0) return line;
  return (
    <>
      <Touch
        label={['Updated', count, note, MORE].filter(Boolean).join(' ')}
        aria-expanded={shown > 0}
        onPress={() => setShown(shown > 0 ? 0 : PAGE)}
      >
        {line}
        <View style={flow.row}>
          <Txt type="label" shade="link">
            {MORE}
          </Txt>
          <Icon glyph={shown > 0 ? ChevronUp : ChevronDown} shade="link" size={18} />
        </View>
      </Touch>
      {shown > 0 && (
        <View role="list" style={flow.tight}>
          {overwrites.slice(0, shown).map(overwrite => (
            <View
              key={overwrite.now[1].id}
              role="listitem"
              style={[styles.record, { backgroundColor: well }]}
            >
              <Txt type="strong">{nameOf(overwrite.was, wording)}</Txt>
              <Txt
                type="small"
                shade={isLive(overwrite.now[1]) ? 'inkSoft' : 'dangerInk'}
                numberOfLines={12}
              >
                {changesIn(overwrite, wording).join('\n')}
              </Txt>
            </View>
          ))}
        </View>
      )}
      {shown > 0 && overwrites.length > shown && (
        <Button label="Show more" variant="text" onPress={() => setShown(shown + PAGE)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  record: { gap: 2, padding: space.md, borderRadius: corners.control },
});
