import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../design-system/components/Button';
import { Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { figureOf } from '../../elements/records/countText';

const FIRST = 3;
const PAGE = 100;

interface Props<T> {
  list: readonly T[];
  line: (member: T) => string;
}

/** The first few lines of a list that may be very long, and more at a tap. */
export function Few<T>({ list, line }: Props<T>) {
  const [shown, setShown] = useState(FIRST);
  const more = Math.min(PAGE, list.length - shown);
  return (
    <View style={flow.tight}>
      {list.slice(0, shown).map((member, at) => (
        <Txt key={at} type="small" shade="inkSoft" numberOfLines={3}>
          {line(member)}
        </Txt>
      ))}
      {more > 0 && (
        <Button
          label={`Show ${figureOf(more)} more`}
          variant="text"
          size="small"
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </View>
  );
}
