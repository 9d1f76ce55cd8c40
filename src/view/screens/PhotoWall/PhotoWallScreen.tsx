import chunk from 'lodash-es/chunk';
import Images from 'lucide-react-native/icons/images';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Blank } from '../../../design-system/components/Blank';
import { Button } from '../../../design-system/components/Button';
import { flow, useLayout } from '../../../design-system/layout';
import { space } from '../../../design-system/tokens/space';
import { useHistoryReady, useLedger } from '../../../hooks/useLedger';
import { useOpenNew } from '../../../hooks/useOpenNew';
import { countPhotos, photosByDay } from '../../../shared/ledger/photos/photos';
import { counted } from '../../../shared/utils/text';
import { LongList } from '../../elements/shell/LongList';
import { Screen, ScreenScroll, useScrollPadding } from '../../elements/shell/Screen';
import { WaitingNotice } from '../../elements/shell/StorageNotice';
import { usePlace } from './usePlace';
import { DayHeading, TILE_GAP, TileRow, type WallRow } from './WallRows';

/** Columns are added so that tiles stay about this wide. */
const TILE_SIDE = 150;
const FEWEST_COLUMNS = 3;

const FIRST_PAGE = 100;

/** It reaches back only as far as the seller scrolls. */
function Grid({ total }: { total: number }) {
  const ledger = useLedger();
  const complete = useHistoryReady();
  const { width, margin } = useLayout();
  const { left, right } = useSafeAreaInsets();
  const { paddingBottom } = useScrollPadding();
  const inner = width - left - right - 2 * margin;
  const columns = Math.max(FEWEST_COLUMNS, Math.round(inner / TILE_SIDE));
  const side = (inner - (columns - 1) * TILE_GAP) / columns;
  const [enough, setEnough] = useState(FIRST_PAGE);
  const { rows, headings } = useMemo(() => {
    const all = photosByDay(ledger, enough).flatMap(({ dayKey, photos }): WallRow[] => [
      { key: dayKey, dayKey, count: photos.length },
      ...chunk(photos, columns).map(tiles => ({ key: `${dayKey}/${tiles[0]?.id}`, tiles })),
    ]);
    return { rows: all, headings: all.flatMap((row, at) => ('tiles' in row ? [] : [at])) };
  }, [ledger, enough, columns]);
  const { key, ...place } = usePlace(rows, inner);

  return (
    <LongList
      key={key}
      {...place}
      testID="photo-wall"
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => ('tiles' in row ? 'tiles' : 'heading')}
      stickyHeaderIndices={headings}
      stickyHeaderConfig={{ hideRelatedCell: true }}
      onEndReachedThreshold={2}
      onEndReached={() => enough < total && setEnough(enough * 2)}
      contentContainerStyle={{ paddingBottom }}
      renderItem={({ item: row }) => (
        <View style={{ paddingHorizontal: margin }}>
          {'tiles' in row ? (
            <TileRow ledger={ledger} photos={row.tiles} side={side} />
          ) : (
            <DayHeading dayKey={row.dayKey} count={row.count} />
          )}
        </View>
      )}
      ListFooterComponent={complete ? null : <WaitingNotice />}
      ListFooterComponentStyle={{ padding: margin }}
    />
  );
}

export function PhotoWallScreen() {
  const total = countPhotos(useLedger());
  const complete = useHistoryReady();
  const openNew = useOpenNew();

  return (
    <Screen
      wide
      title="Photo wall"
      subtitle={complete && total > 0 ? counted(total, 'photo') : undefined}
    >
      {total > 0 ? (
        <View style={styles.wall}>
          <Grid total={total} />
        </View>
      ) : (
        <ScreenScroll>
          {complete ? (
            <Blank glyph={Images} hint="No photos yet — add one to a sale, a deal or a card">
              <Button
                label="Complete Sale"
                variant="gold"
                onPress={() => openNew.entry({ kind: 'sale' })}
              />
            </Blank>
          ) : (
            <WaitingNotice />
          )}
        </ScreenScroll>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  wall: { ...flow.fill, marginTop: space.xs, overflow: 'hidden' },
});
