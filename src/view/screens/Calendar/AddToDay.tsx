import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Button, IconButton } from '../../../design-system/components/Button';
import { MenuGroup, MenuLink } from '../../../design-system/components/Menu';
import { Overlay } from '../../../design-system/components/Overlay';
import { Sheet } from '../../../design-system/components/Sheet';
import { Txt } from '../../../design-system/components/Txt';
import { useDates, useToday } from '../../../hooks/useLedger';
import { useOpenNew } from '../../../hooks/useOpenNew';
import { useAppNavigation } from '../../../navigation/routes';
import { kindLabels, kinds } from '../../../shared/ledger/model/records';
import type { DayKey } from '../../../shared/utils/dates/days';
import { kindLooks } from '../../elements/records/kindLooks';
import { costLook } from '../DailyCosts/CostRow';

const LABEL = 'Add to this day';

interface Props {
  dayKey: DayKey;
  /** Drawn as the screen's main action. */
  main?: boolean;
  onAdding: () => void;
}

/** Asks which kind of record was forgotten, and opens its sheet on this day. */
export function AddToDay({ dayKey, main, onAdding }: Props) {
  const open = useOpenNew();
  const navigation = useAppNavigation();
  const dates = useDates();
  const today = useToday();
  const [asking, setAsking] = useState(false);
  if (dayKey > today) return null;
  const title = `Add to ${dates.withWeekday(dayKey)}`;
  const ask = () => setAsking(true);
  const close = () => setAsking(false);

  function add(openForm: () => void) {
    close();
    onAdding();
    openForm();
  }

  return (
    <>
      {main ? (
        <Button label={LABEL} glyph={Plus} onPress={ask} />
      ) : (
        <IconButton label={LABEL} glyph={Plus} look="blue" onPress={ask} />
      )}
      {asking && (
        <Overlay label={title} onClose={close}>
          <Sheet title={title} onClose={close}>
            {dayKey < today && <Txt shade="inkSoft">The record will count on that day.</Txt>}
            <MenuGroup>
              {kinds.map(kind => (
                <MenuLink
                  key={kind}
                  label={kindLabels[kind]}
                  glyph={kindLooks[kind].glyph}
                  tone={kindLooks[kind].tone}
                  onPress={() => add(() => open.entry({ kind, forDay: dayKey }))}
                />
              ))}
              <MenuLink
                label="Daily cost"
                {...costLook}
                onPress={() => add(() => navigation.navigate('CostForm', { dayKey }))}
              />
            </MenuGroup>
          </Sheet>
        </Overlay>
      )}
    </>
  );
}
