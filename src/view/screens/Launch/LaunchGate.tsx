import AppWindow from 'lucide-react-native/icons/app-window';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactNode } from 'react';
import { Button } from '../../../design-system/components/Button';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { launch } from '../../../shared/redux/launch/launch';
import { FullMessage } from '../../elements/shell/FullMessage';
import { SetupGate } from '../Setup/SetupGate';
import { CurrencyQuestion } from './CurrencyQuestion';
import { Upkeep } from './Upkeep';

/** Draws nothing until the settings and today are read, so the first frame is the right one. */
export function LaunchGate({ children }: { children: ReactNode }) {
  const dispatch = useAppDispatch();
  const phase = useAppSelector(state => state.session.phase);
  const failure = useAppSelector(state => state.session.failure);
  if (phase === 'opening') return null;
  if (phase === 'otherTab') {
    return (
      <FullMessage
        glyph={AppWindow}
        title="Open in another tab"
        message="Only one tab can keep the books. Close the other one, and this one takes over."
      />
    );
  }
  if (phase === 'noCurrency') return <CurrencyQuestion />;
  if (phase === 'failed') {
    return (
      <FullMessage glyph={HardDrive} title="Your records did not open" message={`${failure}.`}>
        <Button label="Retry" onPress={() => dispatch(launch())} />
      </FullMessage>
    );
  }
  return (
    <>
      <SetupGate>{children}</SetupGate>
      <Upkeep />
    </>
  );
}
