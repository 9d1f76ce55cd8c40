import Download from 'lucide-react-native/icons/download';
import { useCallback, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../design-system/components/Button';
import { useSurface } from '../../../design-system/components/Card';
import { Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { corners } from '../../../design-system/tokens/corners';
import { space } from '../../../design-system/tokens/space';
import { installCatalog } from '../../../shared/redux/catalog/catalogThunks';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { changeSettings } from '../../../shared/redux/session/settingsSlice';
import { FullMessage } from '../../elements/shell/FullMessage';
import { DownloadStatus } from '../CardDatabase/DownloadStatus';

/** Leaves by itself once the catalog is in. A skipped download goes on behind the app. */
export function SetupScreen() {
  const dispatch = useAppDispatch();
  const { top, right } = useSafeAreaInsets();
  const surface = useSurface();
  const installed = useAppSelector(state => state.settings.catalogVersion !== null);
  const finish = useCallback(() => dispatch(changeSettings({ setupDone: true })), [dispatch]);
  useEffect(() => {
    if (installed) finish();
    else dispatch(installCatalog());
  }, [dispatch, finish, installed]);

  return (
    <View style={flow.fill}>
      <FullMessage
        glyph={Download}
        title="Getting the card names"
        message="Download them once, and names fill in as you type, even with no signal."
      >
        <DownloadStatus />
        <Txt type="small" shade="inkSoft" align="center">
          In a hurry? Skip and start selling. You can get them later, under More.
        </Txt>
      </FullMessage>
      <View role="banner" style={[styles.corner, { top, right }]}>
        <Button label="Skip" variant="text" onPress={finish} style={[surface, styles.skip]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', margin: space.lg },
  skip: { borderRadius: corners.pill },
});
