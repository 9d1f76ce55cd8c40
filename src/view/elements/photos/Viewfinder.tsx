import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../design-system/components/Button';
import { Overlay } from '../../../design-system/components/Overlay';
import { Touch } from '../../../design-system/components/Touch';
import { Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { SchemeContext } from '../../../design-system/palette';
import { palettes } from '../../../design-system/tokens/colors';
import { corners } from '../../../design-system/tokens/corners';
import { MAX_PHOTOS } from '../../../shared/ledger/photos/photos';
import type { AttachedPhoto } from '../../../shared/redux/photos/photoSlice';
import type { CameraFeed } from '../../../shared/services/photos/types';
import { counted } from '../../../shared/utils/text';
import { EdgeBar } from './EdgeBar';
import { Picture } from './Picture';

interface Props {
  feed: CameraFeed;
  photos: AttachedPhoto[];
  onSnap: () => void;
  onClose: () => void;
  /** Messages. */
  children: ReactNode;
}

/** The camera, where the system has no screen for it. It stays open for the next shot. */
export function Viewfinder({ feed, photos, onSnap, onClose, children }: Props) {
  useEffect(() => feed.stop, [feed]);
  const last = photos.at(-1);
  const full = photos.length >= MAX_PHOTOS;
  return (
    <Overlay label="Camera" onClose={onClose}>
      <SchemeContext value="dark">
        <View ref={feed.showIn} style={styles.feed} />
        <EdgeBar edge="top">
          <View style={[flow.fill, flow.tight]}>
            <Txt type="header" aria-live="polite">
              {last ? `${counted(photos.length, 'photo')} attached` : 'Camera'}
              {full && ', the most that a record holds'}
            </Txt>
            {children}
          </View>
          <IconButton label="Close camera" glyph={X} onPress={onClose} />
        </EdgeBar>
        <EdgeBar edge="bottom">
          <View style={flow.fill}>
            <View style={styles.last}>
              {last && <Picture photo={last} rendition="thumbnail" />}
            </View>
          </View>
          <Touch label="Take photo" disabled={full} onPress={onSnap} style={styles.shutter}>
            <View style={styles.button} />
          </Touch>
          <View style={flow.fill} />
        </EdgeBar>
      </SchemeContext>
    </Overlay>
  );
}

const { black, onFill } = palettes.dark;

const styles = StyleSheet.create({
  feed: { flex: 1, backgroundColor: black },
  last: { width: 54, height: 54, borderRadius: corners.small, overflow: 'hidden' },
  shutter: { padding: 4, borderWidth: 3, borderRadius: corners.pill, borderColor: onFill },
  button: { width: 58, height: 58, borderRadius: corners.pill, backgroundColor: onFill },
});
