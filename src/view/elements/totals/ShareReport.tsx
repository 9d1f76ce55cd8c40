import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../design-system/components/Button';
import { Notice } from '../../../design-system/components/Notice';
import { flow } from '../../../design-system/layout';
import { useDates } from '../../../hooks/useLedger';
import { useCancelOnLeave } from '../../../hooks/useWork';
import { shareReport } from '../../../shared/redux/backup/report';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { failureMessage } from '../../../shared/redux/ledger/commit';
import { selectPartial } from '../../../shared/redux/ledger/selectors';
import { Cancelled } from '../../../shared/redux/work/tasks';
import { transfer } from '../../../shared/services/sync/transfer';
import type { Destination } from '../../../shared/services/sync/transfer.types';
import type { Span } from '../../../shared/utils/monthGrid';
import { WorkProgress } from '../shell/WorkProgress';

const PARTIAL = 'This report is partial: it leaves out the records that cannot be read';
const REPORT = ['report'] as const;

/** Sends a span's records as a spreadsheet. */
export function ShareReport({ span }: { span: Span }) {
  const dispatch = useAppDispatch();
  const dates = useDates();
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
      const left = await dispatch(shareReport(span, to));
      if (left !== false && partial) setOutcome({ message: PARTIAL, tone: 'warning' });
      else if (left && saved) {
        setOutcome({ message: `Report saved: ${dates.span(span)}`, tone: 'success' });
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
        <Button label="Share report" glyph={Share} {...way('share')} />
        {transfer.hasShareSheet && (
          <Button label="Save to device" glyph={Download} {...way('device')} />
        )}
      </View>
      <WorkProgress of={REPORT} />
      {outcome && <Notice {...outcome} />}
    </>
  );
}
