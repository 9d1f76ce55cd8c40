import { StyleSheet } from 'react-native';
import { useSurface } from '../../../design-system/components/Card';
import { Touch } from '../../../design-system/components/Touch';
import { corners } from '../../../design-system/tokens/corners';
import type { AttachedPhoto } from '../../../shared/redux/photos/photoSlice';
import { MISSING, Picture, useMissing } from './Picture';

interface Props {
  photo: AttachedPhoto;
  label: string;
  side: number;
  onPress: () => void;
}

/** A square thumbnail that opens its photo. */
export function PhotoTile({ photo, label, side, onPress }: Props) {
  const [missing, onMissing] = useMissing(photo);
  const state = photo.copying ? 'Being added' : missing && MISSING;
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
