import { useIsFocused } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useEffect, useMemo, useRef, useState } from 'react';
import { AccessibilityInfo, Animated, Platform, StatusBar, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Button, IconButton } from '../../../design-system/components/Button';
import { Notice } from '../../../design-system/components/Notice';
import { Heading, Txt } from '../../../design-system/components/Txt';
import { inBrowser } from '../../../design-system/inBrowser';
import { onKeys } from '../../../design-system/keys';
import { flow, useLayout } from '../../../design-system/layout';
import { SchemeContext } from '../../../design-system/palette';
import { palettes } from '../../../design-system/tokens/colors';
import { useDates, useLedger } from '../../../hooks/useLedger';
import { useAppNavigation, type ScreenProps } from '../../../navigation/routes';
import {
  findOwner,
  ownerOf,
  photosByDay,
  type OwnerRecord,
} from '../../../shared/ledger/photos/photos';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectAttached, type AttachedPhoto } from '../../../shared/redux/photos/photoSlice';
import { EdgeBar } from '../../elements/photos/EdgeBar';
import { ownerText } from '../../elements/photos/ownerText';
import { Pages } from './Pages';
import { useShare } from './useShare';
import { useStage } from './useStage';

const KEY_STEP = 80;
const KEY_ZOOM = 1.5;

interface Props {
  photos: AttachedPhoto[];
  photo: AttachedPhoto;
  owner?: OwnerRecord;
  onShow: (photoId?: string) => void;
  onOpenOwner: (owner: OwnerRecord) => void;
}

function Viewer({ photos, photo, owner, onShow, onOpenOwner }: Props) {
  const navigation = useAppNavigation();
  const dates = useDates();
  const { width, height } = useLayout();
  const [stage, setStage] = useState({ width, height });
  const index = photos.indexOf(photo);
  const has = (step: number) => photos[index + step] !== undefined;
  const close = () => navigation.isFocused() && navigation.goBack();
  const positionOf = (at: number) => `${at + 1} of ${photos.length}`;

  function onTurn(step: number) {
    onShow(photos[index + step]?.id);
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(positionOf(index + step));
  }
  /** A tap puts the controls away, as they can cover the photo's edges. */
  const [bare, setBare] = useState(false);
  const onTap = () => setBare(was => !was);
  const moves = useStage({ stage, photo, has, onTurn, onClose: close, onTap });
  const { zoomed, turn, move, zoom } = moves;

  // A button that is disabled or put away would take the keyboard's focus with it.
  const frame = useRef<View>(null);
  const [first, last] = [!has(-1), !has(1)];
  const focused = useIsFocused();
  useEffect(() => {
    if (focused) frame.current?.focus();
  }, [first, last, focused, bare]);

  const keys = onKeys({
    Escape: close,
    ArrowLeft: () => (zoomed ? move(KEY_STEP, 0) : turn(-1)),
    ArrowRight: () => (zoomed ? move(-KEY_STEP, 0) : turn(1)),
    ArrowUp: () => move(0, KEY_STEP),
    ArrowDown: () => move(0, -KEY_STEP),
    '+': () => zoom(KEY_ZOOM),
    '=': () => zoom(KEY_ZOOM),
    '-': () => zoom(1 / KEY_ZOOM),
  });
  const opacity = moves.drop.interpolate({ inputRange: [0, stage.height], outputRange: [1, 0] });
  const { share, failure } = useShare(photo);
  const about = owner && ownerText(owner);
  return (
    <View
      ref={frame}
      role="dialog"
      {...inBrowser({ 'aria-modal': true })}
      aria-label="Photo viewer"
      tabIndex={-1}
      onAccessibilityEscape={close}
      onLayout={({ nativeEvent: { layout } }) =>
        setStage({ width: layout.width, height: layout.height })
      }
      style={styles.frame}
      {...keys}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.ground, { opacity }]} />
      <GestureDetector gesture={moves.gesture}>
        <View
          accessible
          role="img"
          aria-label={about ? `Photo of ${about.title}` : 'Photo'}
          collapsable={false}
          style={flow.fill}
        >
          <Pages photos={photos} index={index} stage={stage} moves={moves} />
        </View>
      </GestureDetector>
      <EdgeBar edge="top" hidden={bare}>
        <View aria-live="polite" style={flow.fill}>
          <Heading maxScale={1.5}>{positionOf(index)}</Heading>
          <Txt type="small" numberOfLines={2} maxScale={1.5}>
            {[dates.withWeekday(photo.dayKey), about?.title].filter(Boolean).join(' · ')}
          </Txt>
          {failure !== undefined && <Notice tone="danger" message={failure} />}
        </View>
        <IconButton label="Share" glyph={Share} disabled={photo.copying} onPress={share} />
        <IconButton
          label={zoomed ? 'Zoom out' : 'Zoom in'}
          glyph={zoomed ? ZoomOut : ZoomIn}
          onPress={moves.toggleZoom}
        />
        <IconButton label="Close" glyph={X} onPress={close} />
      </EdgeBar>
      <EdgeBar edge="bottom" hidden={bare}>
        <IconButton
          label="Previous photo"
          glyph={ChevronLeft}
          disabled={first}
          onPress={() => turn(-1)}
        />
        <View style={[flow.fill, flow.center]}>
          {owner && (
            <Button
              label={`Open ${ownerText(owner).noun.toLowerCase()}`}
              size="small"
              onPress={() => onOpenOwner(owner)}
              style={styles.link}
            />
          )}
        </View>
        <IconButton
          label="Next photo"
          glyph={ChevronRight}
          disabled={last}
          onPress={() => turn(1)}
        />
      </EdgeBar>
    </View>
  );
}

export function PhotoViewerScreen({ route, navigation }: ScreenProps<'PhotoViewer'>) {
  const { ownerId, borrowed } = route.params;
  const ledger = useLedger();
  const focused = useIsFocused();
  const attached = useAppSelector(state => (ownerId ? selectAttached(state, ownerId) : null));
  const photos = useMemo(
    () => attached ?? photosByDay(ledger).flatMap(day => day.photos),
    [attached, ledger],
  );
  const [photoId, setPhotoId] = useState<string | undefined>(route.params.photoId);
  const photo = photos.find(({ id }) => id === photoId);

  // The photo is gone: it could not be added, or its record was deleted from here.
  useEffect(() => {
    if (!photo && focused) navigation.goBack();
  }, [photo, focused, navigation]);
  if (!photo) return null;

  function openOwner(owner: OwnerRecord) {
    // One record's photos are opened from that record, which is still underneath.
    if (ownerId && !borrowed) navigation.goBack();
    else if ('kind' in owner) navigation.push('Record', { id: owner.id, dayKey: owner.dayKey });
    else navigation.push('Item', { id: owner.id });
  }

  return (
    <SchemeContext value="dark">
      {focused && <StatusBar barStyle="light-content" />}
      <Viewer
        photos={photos}
        photo={photo}
        owner={ownerId ? findOwner(ledger, photo) : ownerOf(ledger, photo)}
        onShow={setPhotoId}
        onOpenOwner={openOwner}
      />
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', outlineWidth: 0 },
  ground: { backgroundColor: palettes.dark.black },
  link: { maxWidth: '100%' },
});
