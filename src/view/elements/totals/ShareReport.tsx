import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../design-system/components/Button';
import { Notice } from '../../../design-system/components/Notice';
import { flow } from '../../../design-system/layout';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { shareReport } from '../../../shared/redux/ledger/dayThunks';
import { showToast } from '../../../shared/redux/session/toastSlice';
import { transfer } from '../../../shared/services/sync/transfer';
import type { Destination } from '../../../shared/services/sync/transfer.types';
import type { Span } from '../../../shared/utils/monthGrid';
import { Refusal } from '../../../shared/utils/refusal';

const NOT_WRITTEN = 'The report could not be written. Free some space and try again';

/** Sends a span's records as a spreadsheet. */
export function ShareReport({ span }: { span: Span }) {
  const dispatch = useAppDispatch();
  const running = useRef(false);
  const [going, setGoing] = useState<Destination>();
  const [failure, setFailure] = useState<string>();

  async function send(to: Destination) {
    if (running.current) return;
    running.current = true;
    setGoing(to);
    setFailure(undefined);
    try {
      const saved = to === 'device' || !transfer.hasShareSheet;
      if ((await dispatch(shareReport(span, to))) && saved) dispatch(showToast('Report saved'));
    } catch (error) {
      setFailure(error instanceof Refusal ? error.message : NOT_WRITTEN);
    }
    running.current = false;
    setGoing(undefined);
  }

  const way = (to: Destination) =>
    ({
      variant: 'outline',
      busy: going === to,
      onPress: () => send(to),
      style: styles.way,
    }) as const;
  return (
    <>
      <View style={flow.wrap}>
        <Button label="Share report" glyph={Share} {...way('share')} />
        {transfer.hasShareSheet && (
          <Button label="Save to device" glyph={Download} {...way('device')} />
        )}
      </View>
      {failure !== undefined && <Notice tone="danger" message={failure} />}
    </>
  );
}

const styles = StyleSheet.create({ way: { flexGrow: 1 } });
