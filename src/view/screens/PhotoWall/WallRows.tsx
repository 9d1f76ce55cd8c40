import { StyleSheet, View } from 'react-native';
import { useSurface } from '../../../design-system/components/Card';
import { Heading, Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { corners } from '../../../design-system/tokens/corners';
import { space } from '../../../design-system/tokens/space';
import { useDates, useToday } from '../../../hooks/useLedger';
import { useAppNavigation } from '../../../navigation/routes';
import type { Ledger } from '../../../shared/ledger/model/ledger';
import type { Photo } from '../../../shared/ledger/model/records';
import { ownerOf } from '../../../shared/ledger/photos/photos';
import type { DayKey } from '../../../shared/utils/dates/days';
import { counted } from '../../../shared/utils/text';
import { ownerText } from '../../elements/photos/ownerText';
import { PhotoTile } from '../../elements/photos/PhotoTile';

export const TILE_GAP = 6;

export type WallRow = { key: string } & ({ dayKey: DayKey; count: number } | { tiles: Photo[] });

/** It has a ground of its own, as it floats over the tiles while its day scrolls by. */
export function DayHeading({ dayKey, count }: { dayKey: DayKey; count: number }) {
  const heading = useDates().heading(dayKey, useToday());
  return (
    <View style={[styles.heading, useSurface('raised')]}>
      <Heading type="strong" style={flow.shrink}>
        {heading}
      </Heading>
      <Txt type="small" shade="inkSoft">
        {counted(count, 'photo')}
      </Txt>
    </View>
  );
}

export function TileRow(props: { ledger: Ledger; photos: Photo[]; side: number }) {
  const navigation = useAppNavigation();
  const dates = useDates();

  function labelOf(photo: Photo) {
    const owner = ownerOf(props.ledger, photo);
    const { noun, title } = owner ? ownerText(owner) : { noun: 'record', title: '' };
    return `Photo of ${noun.toLowerCase()}, ${title}, ${dates.long(photo.dayKey)}`;
  }

  return (
    <View style={styles.tiles}>
      {props.photos.map((photo, column) => (
        <PhotoTile
          // By column, so that the list can reuse a row's tiles.
          key={column}
          photo={photo}
          label={labelOf(photo)}
          side={props.side}
          onPress={() => navigation.navigate('PhotoViewer', { photoId: photo.id })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    ...flow.wrap,
    alignSelf: 'flex-start',
    maxWidth: '100%',
    rowGap: 0,
    marginVertical: space.sm,
    paddingVertical: 6,
    paddingHorizontal: space.md,
    borderRadius: corners.row,
  },
  tiles: { flexDirection: 'row', gap: TILE_GAP, paddingBottom: TILE_GAP },
});
