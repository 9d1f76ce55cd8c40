import Pause from 'lucide-react-native/icons/pause';
import { View } from 'react-native';
import { Button } from '../../../design-system/components/Button';
import { Choices } from '../../../design-system/components/Choices';
import { Heading, Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { useDates, useToday } from '../../../hooks/useLedger';
import { useOpenNew } from '../../../hooks/useOpenNew';
import { kindLabels, type Kind } from '../../../shared/ledger/model/records';
import type { EntryRequest } from '../../../shared/redux/session/sessionSlice';
import type { EntryForm } from './entryForm';

const dealChoices = (['buyin', 'tradein'] as const).map(value => ({
  value,
  label: kindLabels[value],
}));

interface Props extends EntryForm {
  title: string;
  kind: Kind;
  request: EntryRequest;
  onHold: () => void;
}

/** The sheet's name or the choice of deal, where the record will go, and Hold. */
export function EntryHeader({ title, kind, request, change, onHold }: Props) {
  const open = useOpenNew();
  const dates = useDates();
  const today = useToday();
  const { edit, forDay, restored, heldId } = request;
  const choosing = kind !== 'sale' && !edit;
  const remark =
    forDay && forDay !== today
      ? `Adding to ${dates.long(forDay)}`
      : restored && !edit && !heldId
        ? `This ${kindLabels[kind].toLowerCase()} was left unsaved. Done adds it to today`
        : null;
  return (
    <View style={flow.row}>
      <View style={flow.fill}>
        {choosing ? (
          <Choices
            label="Type"
            look="segments"
            choices={dealChoices}
            value={kind}
            onChange={next => next !== kind && open.ifRoomFor(next, () => change({ kind: next }))}
          />
        ) : (
          <Heading maxScale={1.5}>{title}</Heading>
        )}
        {remark && (
          <Txt type="caption" shade="goldInk" maxScale={1.3}>
            {remark}
          </Txt>
        )}
      </View>
      {!edit && <Button label="Hold" glyph={Pause} variant="text" size="small" onPress={onHold} />}
    </View>
  );
}
