import capitalize from 'lodash-es/capitalize';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../design-system/components/Button';
import { Notice } from '../../../design-system/components/Notice';
import { flow } from '../../../design-system/layout';
import { useCancelOnLeave } from '../../../hooks/useWork';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { failureMessage } from '../../../shared/redux/ledger/commit';
import { selectPartial } from '../../../shared/redux/ledger/selectors';
import type { Thunk } from '../../../shared/redux/store';
import { Cancelled } from '../../../shared/redux/work/tasks';
import { transfer } from '../../../shared/services/sync/transfer';
import type { Destination, Sent } from '../../../shared/services/sync/transfer.types';
import { WorkProgress } from '../shell/WorkProgress';

const REPORT = ['report'] as const;

interface Props {
  noun: 'report' | 'statement';
  /** What the file is of, for the message that it was saved. */
  subject: string;
  share: (to: Destination) => Thunk<Promise<Sent>>;
}

/** Sends a spreadsheet to another app, or saves it on the device. */
export function ShareFile({ noun, subject, share }: Props) {
  const dispatch = useAppDispatch();

  const partial = useAppSelector(selectPartial);
  const running = useRef(false);
  const [going, setGoing] = useState<Destination>();
  useCancelOnLeave(REPORT);
  const [outcome, setOutcome] = useState<{
    message: string;
    tone: 'success' | 'warning' | 'danger';
  }>();

  async function send(to: Destination) {
    if (running.current) return;
    running.current = true;
    setGoing(to);
    setOutcome(undefined);
    try {
      const saved = to === 'device' || !transfer.hasShareSheet;
      const left = await dispatch(share(to));
      if (left !== false && partial) {
        setOutcome({
          message: `This ${noun} is partial: it leaves out the records that cannot be read`,
          tone: 'warning',
        });
      } else if (left && saved) {
        setOutcome({ message: `${capitalize(noun)} saved: ${subject}`, tone: 'success' });
      }
    } catch (error) {
      setOutcome({
        message: failureMessage(error),
        tone: error instanceof Cancelled ? 'warning' : 'danger',
      });
    }
    running.current = false;
    setGoing(undefined);
  }

  const way = (to: Destination) =>
    ({
      variant: 'outline',
      busy: going === to,
      onPress: () => send(to),
      style: flow.grow,
    }) as const;
  return (
    <>
      <View style={flow.wrap}>
        <Button label={`Share ${noun}`} glyph={Share} {...way('share')} />
        {transfer.hasShareSheet && (
          <Button label="Save to device" glyph={Download} {...way('device')} />
        )}
      </View>
      <WorkProgress of={REPORT} />
      {outcome && <Notice {...outcome} />}
    </>
  );
}
