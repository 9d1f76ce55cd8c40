import xor from 'lodash-es/xor';
import { StyleSheet, View } from 'react-native';
import { Tick } from '../../../design-system/components/Tick';
import { Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import type { StoredRecord } from '../../../shared/ledger/model/records';
import { FoldedCount } from './FoldedCount';
import { detailOf, nameOf, type Wording } from './overwriteText';

interface Props {
  records: StoredRecord[];
  chosen: StoredRecord[];
  onChoose: (records: StoredRecord[]) => void;
  wording: Wording;
}

/** The file's records that have since been deleted on this device, the latest delete first. */
export function DeletedHere({ records, chosen, onChoose, wording }: Props) {
  if (records.length === 0) return null;
  const all = chosen.length === records.length;
  return (
    <FoldedCount
      label="Deleted here"
      count={records.length}
      note={chosen.length > 0 ? `${chosen.length} will come back` : 'They stay deleted'}
      invitation="Choose any to bring back"
    >
      {shown => (
        <View role="group" aria-label="Deleted here">
          {records.length > 1 && (
            <Tick label="Bring back all" ticked={all} onChange={() => onChoose(all ? [] : records)}>
              <Txt type="strong">All</Txt>
            </Tick>
          )}
          {records.slice(0, shown).map(stored => {
            const name = nameOf(stored, wording);
            const detail = detailOf(stored, wording);
            return (
              <Tick
                key={stored[1].id}
                label={`Bring back ${[name, detail].filter(Boolean).join(', ')}`}
                ticked={chosen.includes(stored)}
                onChange={() => onChoose(xor(chosen, [stored]))}
              >
                <Txt style={flow.fill}>{name}</Txt>
                <Txt shade="inkSoft" numberOfLines={1} style={styles.detail}>
                  {detail}
                </Txt>
              </Tick>
            );
          })}
        </View>
      )}
    </FoldedCount>
  );
}

const styles = StyleSheet.create({ detail: { maxWidth: '40%' } });
