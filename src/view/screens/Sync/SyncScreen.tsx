import Archive from 'lucide-react-native/icons/archive';
import Download from 'lucide-react-native/icons/download';
import Upload from 'lucide-react-native/icons/upload';
import { View } from 'react-native';
import { Button } from '../../../design-system/components/Button';
import { Card } from '../../../design-system/components/Card';
import { useAsk } from '../../../design-system/components/Dialog';
import { Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { useHistoryReady } from '../../../hooks/useLedger';
import { useAppSelector } from '../../../shared/redux/hooks';
import { transfer } from '../../../shared/services/sync/transfer';
import { useUnsavedText } from '../../elements/backup/useUnsavedText';
import { Screen, ScreenScroll } from '../../elements/shell/Screen';
import { WaitingNotice } from '../../elements/shell/StorageNotice';
import { DamageNotice } from './DamageNotice';
import { ImportSummary } from './ImportSummary';
import { Outcome } from './Outcome';
import { useInstantText } from './useInstantText';
import { useSync } from './useSync';

function UnsavedLine() {
  return <Txt type="label">{useUnsavedText()}</Txt>;
}

const SAVE = 'Save to device';

export function SyncScreen() {
  const sync = useSync();
  const { state, startExport, startBackup, startImport, apply, dropPreview } = sync;
  const ask = useAsk();
  const complete = useHistoryReady();
  const lastExportAt = useAppSelector(({ settings }) => settings.lastExportAt);
  const instantText = useInstantText();
  const disabled = !complete || state.step === 'working';
  const outcome = <Outcome sync={sync} />;
  const unsent = state.step === 'written' && !state.file.sent;

  // Asked first, because writing can take minutes.
  async function backUp() {
    if (!transfer.hasShareSheet) return startBackup('device');
    const answer = await ask({
      title: 'Where should the backup go?',
      message:
        'Keep it somewhere other than this phone, such as a drive, a computer or another phone.',
      answers: [{ label: 'Share', variant: 'outline' }, { label: SAVE }],
    });
    if (answer) startBackup(answer === SAVE ? 'device' : 'share');
  }

  // The key starts the summary, and what follows Apply, at the top of the page.
  return (
    <Screen title="Sync">
      {state.step === 'preview' ? (
        <ScreenScroll key="summary">
          <ImportSummary
            preview={state.preview}
            onApply={broughtBack => apply(state.preview, broughtBack)}
            onCancel={dropPreview}
          />
        </ScreenScroll>
      ) : (
        <ScreenScroll>
          {!complete && <WaitingNotice />}
          <DamageNotice />
          {state.action === 'import' && <Card>{outcome}</Card>}
          <Card title="Backup">
            <Txt shade="inkSoft">
              Every record and photo, in case this device is lost. Import restores it.
            </Txt>
            {state.step !== 'working' && <UnsavedLine />}
            {state.action === 'backup' && outcome}
            <Button
              label="Back up with photos"
              glyph={Archive}
              disabled={disabled}
              onPress={backUp}
            />
          </Card>
          <Card title="Two devices">
            <Txt shade="inkSoft">
              Export from each and import on the other. You see what will change first, and nothing
              is added twice. Photo images are not in the file.
            </Txt>
            <Txt type="label">
              {lastExportAt ? `Last export: ${instantText(lastExportAt)}` : 'No export yet'}
            </Txt>
            {(state.action === 'export' || state.action === 'check') && outcome}
            <View style={flow.wrap}>
              <Button
                label="Export"
                variant="outline"
                glyph={Upload}
                disabled={disabled}
                onPress={() => startExport('share')}
                style={flow.grow}
              />
              <Button
                label="Import"
                variant="outline"
                glyph={Download}
                disabled={disabled}
                onPress={startImport}
                style={flow.grow}
              />
            </View>
            {transfer.hasShareSheet && !unsent && (
              <Button
                label={SAVE}
                variant="text"
                disabled={disabled}
                onPress={() => startExport('device')}
              />
            )}
          </Card>
        </ScreenScroll>
      )}
    </Screen>
  );
}
