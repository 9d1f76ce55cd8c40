import { StyleSheet, View } from 'react-native';
import { Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { usePalette } from '../../../design-system/palette';
import { corners } from '../../../design-system/tokens/corners';
import { space } from '../../../design-system/tokens/space';
import type { Overwrite } from '../../../shared/ledger/exchange/merge';
import { isLive } from '../../../shared/ledger/model/records';
import { FoldedCount } from './FoldedCount';
import { changesIn, nameOf, type Wording } from './overwriteText';

interface Props {
  overwrites: Overwrite[];
  note?: string | null;
  wording: Wording;
}

/** The summary's Updated line, which opens to each record and what changes in it. */
export function Overwrites({ overwrites, note, wording }: Props) {
  const { well } = usePalette();
  return (
    <FoldedCount
      label="Updated"
      count={overwrites.length}
      note={note}
      invitation="See what changes"
    >
      {shown => (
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
    </FoldedCount>
  );
}

const styles = StyleSheet.create({
  record: { gap: 2, padding: space.md, borderRadius: corners.control },
});
