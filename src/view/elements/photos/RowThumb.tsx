import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { cardSize } from '../../../design-system/components/CardShapes';
import { Txt } from '../../../design-system/components/Txt';
import { usePalette } from '../../../design-system/palette';
import { corners } from '../../../design-system/tokens/corners';
import { sizes, space } from '../../../design-system/tokens/space';
import type { Transaction } from '../../../shared/ledger/model/records';
import { coverOf, photosOf } from '../../../shared/ledger/photos/photos';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectLedger } from '../../../shared/redux/ledger/selectors';
import { counted } from '../../../shared/utils/text';
import { Illustration } from './CardPicture';
import { Picture } from './Picture';

const usePhotos = (ownerId: string) =>
  useAppSelector(state => photosOf(selectLedger(state), ownerId));

/** "2 photos", for the row's spoken label. */
export function usePhotoWords(ownerId: string): string | undefined {
  const { length } = usePhotos(ownerId);
  return length > 0 ? counted(length, 'photo') : undefined;
}

interface Props {
  ownerId: string;
  /** In the shape of a card. */
  upright?: boolean;
  fallback: ReactNode;
}

/** A record's first photo and how many it has, or `fallback`. The row's label says the count. */
export function RowThumb({ ownerId, upright, fallback }: Props) {
  const { hero, card } = usePalette();
  const photos = usePhotos(ownerId);
  const [first] = photos;
  if (!first) return fallback;
  return (
    <View aria-hidden testID="row-photo">
      <View style={[styles.thumb, upright && cardSize]}>
        <Picture photo={first} rendition="thumbnail" />
      </View>
      {photos.length > 1 && (
        <View style={[styles.count, { backgroundColor: hero, borderColor: card }]}>
          <Txt type="caption" shade="onHero" align="center" maxScale={1.3}>
            {photos.length}
          </Txt>
        </View>
      )}
    </View>
  );
}

/** As `RowThumb`, but a sale with no photo of its own shows that of a card that it sold. */
export function RecordThumb({ record, fallback }: { record: Transaction; fallback: ReactNode }) {
  const cover = useAppSelector(state => coverOf(selectLedger(state), record));
  if (!cover) return fallback;
  if (cover.ownerId === record.id) return <RowThumb ownerId={record.id} fallback={fallback} />;
  return <Illustration photo={cover} frame={styles.thumb} fallback={fallback} />;
}

const styles = StyleSheet.create({
  thumb: { width: 40, height: 40, borderRadius: corners.control, overflow: 'hidden' },
  count: {
    position: 'absolute',
    right: -6,
    bottom: -6,
    minWidth: 18,
    paddingHorizontal: space.xs,
    borderRadius: corners.pill,
    borderWidth: sizes.border,
  },
});
