import { Animated, PixelRatio, StyleSheet, View } from 'react-native';
import type { PhotoSize } from '../../../shared/ledger/photos/photos';
import type { AttachedPhoto } from '../../../shared/redux/photos/photoSlice';
import { LONG_SIDE } from '../../../shared/services/photos/types';
import { Picture } from '../../elements/photos/Picture';
import type { useStage } from './useStage';

interface Props {
  photos: AttachedPhoto[];
  index: number;
  stage: PhotoSize;
  moves: ReturnType<typeof useStage>;
}

/** The current photo and its two neighbours. No other is loaded. */
export function Pages({ photos, index, stage, moves }: Props) {
  const { slide, drop, page, scale, x, y } = moves;
  const translateX = Animated.multiply(slide, -stage.width);
  const posed = { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, { transform: [{ translateX }, { translateY: drop }] }]}
    >
      {[-1, 0, 1].map(step => {
        const photo = photos[index + step];
        if (!photo) return null;
        return (
          <View key={photo.id} style={[styles.page, stage, { left: (page + step) * stage.width }]}>
            <Animated.View
              testID={step === 0 ? 'viewer-photo' : undefined}
              style={[StyleSheet.absoluteFill, step === 0 ? posed : styles.still]}
            >
              <Picture photo={photo} rendition="full" oversize={oversizeFor(stage)} />
            </Animated.View>
          </View>
        );
      })}
    </Animated.View>
  );
}

/** How many times larger than the stage a frame must be to hold every pixel of any photo. */
function oversizeFor({ width, height }: PhotoSize): number {
  return Math.max(1, LONG_SIDE / PixelRatio.getPixelSizeForLayoutSize(Math.min(width, height)));
}

const styles = StyleSheet.create({
  page: { position: 'absolute', overflow: 'hidden' },
  still: { transform: [{ translateX: 0 }, { translateY: 0 }, { scale: 1 }] },
});
