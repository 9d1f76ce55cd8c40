import Pause from 'lucide-react-native/icons/pause';
import { View } from 'react-native';
import { Button } from '../../../design-system/components/Button';
import { Choices } from '../../../design-system/components/Choices';
import { Heading, Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { useDates, useToday } from '../../../hooks/useLedger';
import { useOpenNew } from '../../../hooks/useOpenNew';
import { kindLabels, type Deal, type Kind } from '../../../shared/ledger/model/records';
import type { EntryRequest } from '../../../shared/redux/session/sessionSlice';
import { useSteps } from './sheetStore';

const dealChoices = (['buyin', 'tradein'] as const).map(value => ({
  value,
  label: kindLabels[value],
}));

/** Says which day a new record will go to, where that may not be what the seller expects. */
export function useDayRemark(request: EntryRequest, noun: string) {
  const { edit, stock, restored, heldId, forDay = stock ? edit?.dayKey : undefined } = request;
  const dates = useDates();
  const today = useToday();
  if (forDay && forDay !== today) return `Adding to ${dates.long(forDay)}`;
  const leftOpen = restored && !edit && !heldId;
  return leftOpen ? `This ${noun} was left unsaved. Done adds it to today` : undefined;
}

interface Props {
  title: string;
  kind: Kind;
  /** A stored record keeps its kind, and cannot be held. */
  editing: boolean;
  /** Goes under a sale's title. */
  remark: string | undefined;
  onHold: () => void;
}

/** The sheet's name or the choice of deal, and Hold. */
export function EntryHeader({ title, kind, editing, remark, onHold }: Props) {
  const steps = useSteps();
  const open = useOpenNew();
  return (
    <View style={flow.row}>
      <View style={flow.fill}>
        {kind !== 'sale' && !editing ? (
          <Choices<Deal['kind']>
            label="Type"
            look="segments"
            choices={dealChoices}
            value={kind}
            onChange={next => next !== kind && open.ifRoomFor(next, () => steps.switchTo(next))}
          />
        ) : (
          <>
            <Heading maxScale={1.5}>{title}</Heading>
            {remark && (
              <Txt type="caption" shade="goldInk" maxScale={1.3}>
                {remark}
              </Txt>
            )}
          </>
        )}
      </View>
      {!editing && (
        <Button label="Hold" glyph={Pause} variant="text" size="small" onPress={onHold} />
      )}
    </View>
  );
}
