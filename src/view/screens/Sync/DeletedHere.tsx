import xor from 'lodash-es/xor';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../design-system/components/Button';
import { FigureLine } from '../../../design-system/components/Figures';
import { Tick } from '../../../design-system/components/Tick';
import { Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import type { StoredRecord } from '../../../shared/ledger/model/records';
import { detailOf, nameOf, type Wording } from './overwriteText';

const [FIRST, PAGE] = [5, 20];

interface Props {
  records: StoredRecord[];
  chosen: StoredRecord[];
  onChoose: (records: StoredRecord[]) => void;
  wording: Wording;
}

/** The file's records that have since been deleted on this device, the latest delete first. */
export function DeletedHere({ records, chosen, onChoose, wording }: Props) {
  const [shown, setShown] = useState(FIRST);
  if (records.length === 0) return null;
  const all = chosen.length === records.length;
  return (
    <View role="group" aria-label="Deleted here" style={flow.tight}>
      <FigureLine
        label="Deleted here"
        value={String(records.length)}
        note="They stay deleted. Tick any to bring back"
      />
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
      {records.length > FIRST && (
        <View style={flow.wrap}>
          {records.length > shown && (
            <Button label="Show more" variant="text" onPress={() => setShown(shown + PAGE)} />
          )}
          <Button
            label={all ? 'Tick none' : 'Tick all'}
            variant="text"
            onPress={() => onChoose(all ? [] : records)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ detail: { maxWidth: '40%' } });
