import X from 'lucide-react-native/icons/x';
import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon } from '../../../design-system/components/Icon';
import { Touch } from '../../../design-system/components/Touch';
import { motionReduced } from '../../../design-system/glide';
import { flow } from '../../../design-system/layout';
import { usePalette } from '../../../design-system/palette';
import { corners } from '../../../design-system/tokens/corners';
import { space } from '../../../design-system/tokens/space';
import type { AttachedPhoto } from '../../../shared/redux/photos/photoSlice';
import { PhotoTile } from './PhotoTile';

const SIDE = 96;

interface Props {
  photos: AttachedPhoto[];
  /** What a screen reader calls each. */
  noun?: string;
  onOpen: (photoId: string) => void;
  onRemove?: (photo: AttachedPhoto) => void;
}

/** A strip of photos, which scrolls to the ones that are added. */
export function Thumbnails({ photos, noun = 'Photo', onOpen, onRemove }: Props) {
  const { scrim } = usePalette();
  const strip = useRef<ScrollView>(null);
  const count = useRef(photos.length);

  function showAdded() {
    if (photos.length > count.current) strip.current?.scrollToEnd({ animated: !motionReduced() });
    count.current = photos.length;
  }

  return (
    <ScrollView
      ref={strip}
      horizontal
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={showAdded}
      contentContainerStyle={flow.row}
    >
      {photos.map((photo, at) => (
        <View key={photo.id}>
          <PhotoTile
            photo={photo}
            label={`${noun} ${at + 1} of ${photos.length}`}
            side={SIDE}
            onPress={() => onOpen(photo.id)}
          />
          {onRemove && (
            <Touch
              label={`Remove photo ${at + 1}`}
              onPress={() => onRemove(photo)}
              style={styles.remove}
            >
              <View style={[styles.disc, { backgroundColor: scrim }]}>
                <Icon glyph={X} shade="onFill" size={16} />
              </View>
            </Touch>
          )}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  remove: { position: 'absolute', top: 0, right: 0, alignItems: 'flex-end', padding: space.xs },
  disc: { padding: space.xs, borderRadius: corners.pill },
});
