import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSurface } from '../../../design-system/components/Card';
import { Touch } from '../../../design-system/components/Touch';
import { corners } from '../../../design-system/tokens/corners';
import type { AttachedPhoto } from '../../../shared/redux/photos/photoSlice';
import { MISSING, Picture } from './Picture';

interface Props {
  photo: AttachedPhoto;
  label: string;
  side: number;
  onPress: () => void;
}

/** A square thumbnail that opens its photo. */
export function PhotoTile({ photo, label, side, onPress }: Props) {
  // By id, since a list reuses a tile for other photos.
  const [missingId, setMissingId] = useState<string>();
  const onMissing = useCallback(
    (missing: boolean) => setMissingId(missing ? photo.id : undefined),
    [photo.id],
  );
  const state = photo.copying ? 'Being added' : missingId === photo.id && MISSING;
  return (
    <Touch
      label={state ? `${label}, ${state}` : label}
      onPress={onPress}
      style={[styles.tile, useSurface(), { width: side, height: side }]}
    >
      <Picture photo={photo} rendition="thumbnail" onMissing={onMissing} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: corners.small, overflow: 'hidden' },
});
