import Archive from 'lucide-react-native/icons/archive';
import type { Glyph } from '../../../design-system/components/Icon';
import { MenuLink } from '../../../design-system/components/Menu';
import { useAppNavigation } from '../../../navigation/routes';
import { useUnsavedText } from './useUnsavedText';

/** A menu row that says what is in no backup, and opens Sync. */
export function BackupLink({
  label = 'Back up',
  glyph = Archive,
}: {
  label?: string;
  glyph?: Glyph;
}) {
  const navigation = useAppNavigation();
  return (
    <MenuLink
      label={label}
      detail={useUnsavedText()}
      glyph={glyph}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
