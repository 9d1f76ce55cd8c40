import ImageOff from 'lucide-react-native/icons/image-off';
import { useCallback, useEffect, useState } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { Icon } from '../../../design-system/components/Icon';
import { Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { usePalette } from '../../../design-system/palette';
import { space } from '../../../design-system/tokens/space';
import { useAppSelector } from '../../../shared/redux/hooks';
import type { AttachedPhoto } from '../../../shared/redux/photos/photoSlice';
import type { Rendition } from '../../../shared/services/photos/types';
import { usePictureUri } from './usePictureUri';

export const MISSING = 'Not on this device';

interface Props {
  photo: AttachedPhoto;
  rendition: Rendition;
  /** iOS decodes a photo at its frame's size, so one to zoom into gets a larger frame, scaled down. */
  oversize?: number;
  /** Told whether the file is missing, once that is known. */
  onMissing?: (missing: boolean) => void;
}

/** Whether a photo's file has been found missing, and the `onMissing` that finds out. */
export function useMissing(photo: AttachedPhoto | undefined) {
  // By photo, since a list reuses a view for others, and only until a backup brings pictures.
  const key = `${photo?.id} ${useAppSelector(state => state.photos.arrivals)}`;
  const [missingKey, setMissingKey] = useState<string>();
  const onMissing = useCallback(
    (missing: boolean) => setMissingKey(missing ? key : undefined),
    [key],
  );
  return [missingKey === key, onMissing] as const;
}

function StoredPicture({ photo: { fileName }, rendition, oversize = 1, onMissing }: Props) {
  const found = usePictureUri(fileName, rendition);
  const [broken, setBroken] = useState(false);
  const uri = broken ? null : found;
  useEffect(() => {
    if (uri !== undefined) onMissing?.(uri === null);
  }, [uri, onMissing]);

  const full = rendition === 'full';
  if (uri === undefined) return null;
  if (uri === null) {
    return (
      <View testID="photo-missing" style={styles.missing}>
        <Icon glyph={ImageOff} shade="inkSoft" size={full ? 48 : 20} />
        {full && (
          <>
            <Txt type="title">{MISSING}</Txt>
            <Txt shade="inkSoft" align="center">
              An export carries only the record. To bring the picture, use Back up with photos on
              the device that has it, and import that file here.
            </Txt>
          </>
        )}
      </View>
    );
  }
  const side = `${100 * oversize}%` as const;
  return (
    <Image
      source={{ uri }}
      resizeMode={full ? 'contain' : 'cover'}
      // On Android, a tile is decoded at its own size, and a photo to zoom into is decoded whole.
      resizeMethod={full ? 'none' : 'resize'}
      accessibilityIgnoresInvertColors
      onError={() => setBroken(true)}
      style={{ width: side, height: side, transform: [{ scale: 1 / oversize }] }}
    />
  );
}

/** Fills its parent with a photo, or with a placeholder. The parent names it for screen readers. */
export function Picture(props: Props) {
  const { well, clear, link } = usePalette();
  const arrivals = useAppSelector(state => state.photos.arrivals);
  const backgroundColor = props.rendition === 'full' ? clear : well;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, flow.center, { backgroundColor }]}>
      {props.photo.copying ? (
        <ActivityIndicator color={link} />
      ) : (
        <StoredPicture key={`${props.photo.fileName} ${arrivals}`} {...props} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  missing: { ...flow.center, gap: space.sm, maxWidth: 280 },
});
