import Download from 'lucide-react-native/icons/download';
import Upload from 'lucide-react-native/icons/upload';
import { Button } from '../../../design-system/components/Button';
import { Card } from '../../../design-system/components/Card';
import { Txt } from '../../../design-system/components/Txt';
import { useHistoryReady } from '../../../hooks/useLedger';
import { useAppSelector } from '../../../shared/redux/hooks';
import { Screen, ScreenScroll } from '../../elements/shell/Screen';
import { WaitingNotice } from '../../elements/shell/StorageNotice';
import { ImportSummary } from './ImportSummary';
import { Outcome } from './Outcome';
import { useInstantText } from './useInstantText';
import { useSync } from './useSync';

export function SyncScreen() {
  const { state, startExport, startImport, apply, cancel } = useSync();
  const complete = useHistoryReady();
  const lastExportAt = useAppSelector(({ settings }) => settings.lastExportAt);
  const instantText = useInstantText();
  const disabled = !complete || state.step === 'working';
  const outcome = <Outcome state={state} />;

  // The key starts the summary, and what follows Apply, at the top of the page.
  return (
    <Screen title="Sync" subtitle="Two devices, one file">
      {state.step === 'preview' ? (
        <ScreenScroll key="summary">
          <ImportSummary
            preview={state.preview}
            onApply={() => apply(state.preview)}
            onCancel={cancel}
          />
        </ScreenScroll>
      ) : (
        <ScreenScroll>
          {!complete && <WaitingNotice />}
          {state.task === 'apply' && <Card>{outcome}</Card>}
          <Card title="Send this device’s records">
            <Txt shade="inkSoft">
              One file holds every sale, deal, card and daily cost. Photo images are not in the
              file: they stay on this device.
            </Txt>
            <Txt type="label">
              {lastExportAt ? `Last export: ${instantText(lastExportAt)}` : 'No export yet'}
            </Txt>
            {state.task === 'export' && outcome}
            <Button label="Export" glyph={Upload} disabled={disabled} onPress={startExport} />
          </Card>
          <Card title="Get another device’s records">
            <Txt shade="inkSoft">
              Choose a file that it exported. You see what will change first, and nothing is added
              twice.
            </Txt>
            {state.task === 'check' && outcome}
            <Button
              label="Import"
              variant="outline"
              glyph={Download}
              disabled={disabled}
              onPress={startImport}
            />
          </Card>
          <Txt type="small" shade="inkSoft">
            For both devices to match, export from each and import on the other. Where both changed
            a record, the later change is kept.
          </Txt>
        </ScreenScroll>
      )}
    </Screen>
  );
}
