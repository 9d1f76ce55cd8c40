import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '../../../design-system/components/Button';
import { ErrorSpot } from '../../../design-system/components/FormScroll';
import { Notice } from '../../../design-system/components/Notice';
import { ProgressBar } from '../../../design-system/components/ProgressBar';
import { Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { corners } from '../../../design-system/tokens/corners';
import { sizes, space } from '../../../design-system/tokens/space';
import { useAppNavigation } from '../../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { selectAttached } from '../../../shared/redux/photos/photoSlice';
import { choosePhotos, type PhotoPlace } from '../../../shared/redux/photos/photoThunks';
import { photoSources } from '../../../shared/services/photos/sources';
import type { CameraFeed, Chooser, Obstacle } from '../../../shared/services/photos/types';
import { counted } from '../../../shared/utils/text';
import { ObstacleNotice } from './ObstacleNotice';
import { Thumbnails } from './Thumbnails';
import { useFailures } from './useFailures';
import { usePhotoRemoval } from './usePhotoRemoval';
import { Viewfinder } from './Viewfinder';

const slots = [
  { label: 'Camera', glyph: Camera, chooser: photoSources.camera },
  { label: 'Library', glyph: Images, chooser: photoSources.library },
];

function CopyProgress({ left }: { left: number }) {
  const [total, setTotal] = useState(left);
  if (left > total) setTotal(left);
  // The photo in hand counts as half done.
  const fraction = (total - left + 0.5) / total;
  return <ProgressBar label={`Adding ${counted(left, 'photo')}`} fraction={fraction} />;
}

/** A record's photos, with the ways to add, open and remove them. */
export function Attachments(place: PhotoPlace) {
  const { ownerId, keepForm } = place;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { remove, undo } = usePhotoRemoval(place);
  const photos = useAppSelector(state => selectAttached(state, ownerId));
  const notes = useAppSelector(state => state.photos.notes[ownerId]);
  const failed = useFailures(ownerId);
  const choosing = useAppSelector(state => state.photos.choosing !== null);
  const [obstacle, setObstacle] = useState<Obstacle>();
  const [feed, setFeed] = useState<CameraFeed>();
  const mounted = useRef(false);
  /** The form can close before it has drawn the viewfinder that would stop this. */
  const lastFeed = useRef<CameraFeed>(undefined);
  useEffect(() => {
    mounted.current = true;
    return () => {
      mounted.current = false;
      lastFeed.current?.stop();
    };
  }, []);
  const copying = photos.filter(photo => photo.copying).length;

  async function choose(chooser: Chooser) {
    if (choosing) return;
    Keyboard.dismiss();
    const choice = await dispatch(choosePhotos(place, chooser));
    setObstacle(choice.obstacle);
    if (choice.obstacle) setFeed(undefined);
    const opened = await choice.opening;
    if (!opened) return;
    // A camera that is allowed after the form has closed must not stay on.
    if (!mounted.current) return opened.feed?.stop();
    lastFeed.current = opened.feed;
    setObstacle(opened.obstacle);
    setFeed(opened.feed);
  }

  function open(photoId: string) {
    Keyboard.dismiss();
    navigation.navigate('PhotoViewer', { photoId, ownerId });
  }

  const messages = (failed || notes) && (
    <>
      {failed && (
        <Notice tone="danger" message={failed.message}>
          {failed.open && (
            <Button label="Show" size="small" variant="outline" onPress={failed.open} />
          )}
        </Notice>
      )}
      {notes?.map(note => (
        <Notice key={note} tone="danger" message={note} />
      ))}
    </>
  );
  return (
    <View style={styles.stack}>
      {photos.length > 0 && <Thumbnails photos={photos} onOpen={open} onRemove={remove} />}
      {copying > 0 && <CopyProgress left={copying} />}
      {feed && (
        <Viewfinder
          feed={feed}
          photos={photos}
          onSnap={() => choose(feed.snap)}
          onClose={() => setFeed(undefined)}
        >
          {messages}
        </Viewfinder>
      )}
      {!feed && (messages || obstacle || undo) && (
        // A new key brings each new message into sight.
        <ErrorSpot key={[failed?.message, notes, obstacle, !undo].join()}>
          <View style={styles.stack}>
            {undo && (
              <View style={flow.row}>
                <Txt role="alert" type="label" shade="inkSoft" style={flow.fill}>
                  Photo removed
                </Txt>
                <Button label="Undo" size="small" variant="text" onPress={undo} />
              </View>
            )}
            {messages}
            {obstacle && (
              <ObstacleNotice
                key={obstacle}
                obstacle={obstacle}
                beforeLeaving={keepForm}
                onCleared={() => setObstacle(undefined)}
              />
            )}
          </View>
        </ErrorSpot>
      )}
      <View style={flow.wrap}>
        {slots.map(({ label, glyph, chooser }) => (
          <Button
            key={label}
            label={label}
            glyph={glyph}
            variant="outline"
            size="small"
            busy={choosing}
            onPress={() => choose(chooser)}
            style={styles.slot}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.sm },
  slot: { flexGrow: 1, minHeight: sizes.field, borderRadius: corners.row },
});
