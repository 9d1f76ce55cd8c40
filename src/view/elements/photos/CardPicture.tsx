import Layers from 'lucide-react-native/icons/layers';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { IconDisc } from '../../../design-system/components/Icon';
import { corners } from '../../../design-system/tokens/corners';
import type { Photo } from '../../../shared/ledger/model/records';
import { pictureOfCard } from '../../../shared/ledger/photos/photos';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectLedger } from '../../../shared/redux/ledger/selectors';
import { Picture, useMissing } from './Picture';

interface Props {
  photo: Photo | undefined;
  frame: StyleProp<ViewStyle>;
  /** Stands in where there is no photo, or where its file is on another device. */
  fallback?: ReactNode;
}

/** A small picture that only illustrates what is said beside it. */
export function Illustration({ photo, frame, fallback = null }: Props) {
  const [missing, onMissing] = useMissing(photo);
  if (!photo || missing) return fallback;
  return (
    <View aria-hidden testID="card-picture" style={[frame, styles.clipped]}>
      <Picture photo={photo} rendition="thumbnail" onMissing={onMissing} />
    </View>
  );
}

/** A card's own picture, if it has one. It is redrawn only when that photo changes. */
export const CardPicture = memo(function Own(props: { itemId?: string; fallback?: ReactNode }) {
  const { itemId = '', fallback } = props;
  const photo = useAppSelector(state => pictureOfCard(selectLedger(state), itemId));
  return <Illustration photo={photo} frame={styles.card} fallback={fallback} />;
});

/** For a menu row: a card's picture, or else inventory's icon. */
export function CardOrIcon({ itemId }: { itemId: string }) {
  return (
    <CardPicture itemId={itemId} fallback={<IconDisc glyph={Layers} tone="blue" size={32} />} />
  );
}

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
  /** No taller than a row's least height, so a picture moves nothing. */
  card: { width: 30, height: 42, borderRadius: corners.badge },
});
