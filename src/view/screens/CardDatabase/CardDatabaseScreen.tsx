import Database from 'lucide-react-native/icons/database';
import { View } from 'react-native';
import { Badge } from '../../../design-system/components/Badge';
import { Card, Rule } from '../../../design-system/components/Card';
import { FigureLine } from '../../../design-system/components/Figures';
import { IconDisc } from '../../../design-system/components/Icon';
import { Heading, Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { useCatalog } from '../../../hooks/useCatalog';
import { useAppSelector } from '../../../shared/redux/hooks';
import { deviceLocale } from '../../../shared/services/locale';
import { Screen, ScreenScroll } from '../../elements/shell/Screen';
import { DownloadStatus } from './DownloadStatus';
import { useCatalogStatus } from './useCatalogStatus';

export function CardDatabaseScreen() {
  const catalog = useCatalog(true);
  const status = useCatalogStatus();
  const version = useAppSelector(state => state.settings.catalogVersion);
  const usable = useAppSelector(state => state.catalog.stored !== 'unreadable') && version !== null;
  return (
    <Screen title="Card database">
      <ScreenScroll>
        <Card>
          <View style={flow.row}>
            <IconDisc glyph={Database} tone={usable ? 'success' : 'warning'} />
            <Heading maxScale={1.5} style={flow.fill}>
              {status}
            </Heading>
          </View>
          <Txt shade="inkSoft">
            {usable
              ? 'Card names are suggested as you type, with no internet needed.'
              : 'Autocomplete is off until the download succeeds. You can still type any card’s name.'}
          </Txt>
          {catalog && (
            <>
              <Rule />
              <FigureLine
                label="Card names"
                value={catalog.nameCount.toLocaleString(deviceLocale())}
              />
              <FigureLine label="Version" value={version ?? ''} />
              <View role="group" aria-label="Games" style={flow.wrap}>
                {catalog.games.map(game => (
                  <Badge key={game} text={game} tone="blue" />
                ))}
              </View>
            </>
          )}
        </Card>
        <DownloadStatus start={usable ? 'Check for updates' : 'Retry'} />
      </ScreenScroll>
    </Screen>
  );
}
