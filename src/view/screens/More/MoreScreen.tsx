import Crown from 'lucide-react-native/icons/crown';
import Database from 'lucide-react-native/icons/database';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Images from 'lucide-react-native/icons/images';
import Percent from 'lucide-react-native/icons/percent';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Choices, type Choice } from '../../../design-system/components/Choices';
import { GroupTitle, MenuGroup, MenuLink } from '../../../design-system/components/Menu';
import { Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { usePalette } from '../../../design-system/palette';
import { space } from '../../../design-system/tokens/space';
import { useLedger } from '../../../hooks/useLedger';
import { useAppNavigation } from '../../../navigation/routes';
import { usesConsignment } from '../../../shared/ledger/reports/owed';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { selectCurrencyOpen } from '../../../shared/redux/currency/currency';
import { changeSettings, selectPremium } from '../../../shared/redux/session/settingsSlice';
import type { AppearanceChoice } from '../../../shared/services/settings';
import { BackupLink } from '../../elements/backup/BackupLink';
import { Screen, ScreenScroll } from '../../elements/shell/Screen';
import { useCatalogStatus } from '../CardDatabase/useCatalogStatus';
import { CurrencyLink } from '../Currency/CurrencyLink';
import { PageLinks } from '../Paywall/PageLinks';
import { StoreNotice } from '../Paywall/StoreNotice';
import { useStoreVisit } from '../Paywall/useStoreVisit';

const appearances: Choice<AppearanceChoice>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

function AppearanceGroup() {
  const dispatch = useAppDispatch();
  const chosen = useAppSelector(state => state.settings.appearance);
  return (
    <View style={flow.tight}>
      <GroupTitle>Appearance</GroupTitle>
      <Choices
        label="Appearance"
        look="segments"
        choices={appearances}
        value={chosen}
        onChange={appearance => dispatch(changeSettings({ appearance }))}
      />
    </View>
  );
}

function PlanGroup() {
  const navigation = useAppNavigation();
  const { link } = usePalette();
  const premium = useAppSelector(selectPremium);
  const { visit, busy, outcome, forget } = useStoreVisit();
  return (
    <MenuGroup title="Plan">
      <MenuLink
        label="Premium"

        glyph={Crown}
        tone="gold"
        flag={premium ? { text: 'Active', tone: 'gold' } : { text: 'Free', tone: 'blue' }}
        onPress={() => {
          forget();
          navigation.navigate('Paywall', {});
        }}
      />
      <MenuLink
        label="Restore purchases"
        glyph={RotateCcw}
        trailing={busy && <ActivityIndicator aria-label="Asking the store" color={link} />}
        onPress={() => visit('restore')}
      />
      {outcome && (
        <View style={styles.inset}>
          <StoreNotice outcome={outcome} />
        </View>
      )}
    </MenuGroup>
  );
}

export function MoreScreen() {
  const consigns = usesConsignment(useLedger());
  const currencyOpen = useAppSelector(selectCurrencyOpen);
  const catalogStatus = useCatalogStatus();
  const navigation = useAppNavigation();
  return (
    <Screen title="More">
      <ScreenScroll>
        <MenuGroup title="Your shop">
          <MenuLink
            label="Photo wall"
            glyph={Images}
            onPress={() => navigation.navigate('PhotoWall')}
          />
          <MenuLink
            label="Tax and fees"
            glyph={Percent}
            onPress={() => navigation.navigate('Rates')}
          />
          {consigns && (
            <MenuLink label="Owed" glyph={HandCoins} onPress={() => navigation.navigate('Owed')} />
          )}
          <BackupLink label="Sync" glyph={RefreshCw} />
          <MenuLink
            label="Card database"
            detail={catalogStatus}
            glyph={Database}
            onPress={() => navigation.navigate('CardDatabase')}
          />
          {currencyOpen && <CurrencyLink />}
        </MenuGroup>
        <AppearanceGroup />
        <PlanGroup />
        <View>
          <Txt type="small" shade="inkSoft" align="center">
            The app collects no data. Your records live only on this device, and uninstalling erases
            them, so keep a backup from Sync.
          </Txt>
          <PageLinks />
        </View>
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  inset: { padding: space.md },
});
