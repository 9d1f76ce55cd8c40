import { useEffect, useEffectEvent, useState } from 'react';
import { Button } from '../../../design-system/components/Button';
import { Notice } from '../../../design-system/components/Notice';
import { photoSources } from '../../../shared/services/photos/sources';
import type { Obstacle } from '../../../shared/services/photos/types';

const messages: Record<Obstacle, string> = {
  denied:
    'Camera access is off. Allow it in Settings, or use Library. You can save without photos.',
  restricted: 'This device does not let apps use the camera. Use Library instead.',
  noCamera: 'No camera was found on this device. Use Library instead.',
  cameraFailed: 'The camera did not work. Close any other app that is using it, and try again.',
  libraryFailed: 'The library could not hand over those photos. Try again, with fewer at a time.',
};

interface Props {
  obstacle: Obstacle;
  /** Awaited before Settings opens, since a change there makes the system kill the app. */
  beforeLeaving?: () => Promise<void>;
  onCleared: () => void;
}

/** Says why the camera or the library gave nothing, and what to do about it. */
export function ObstacleNotice({ obstacle, beforeLeaving, onCleared }: Props) {
  const [steps, setSteps] = useState<string | null>(null);
  const denied = obstacle === 'denied';
  const onAllowed = useEffectEvent(onCleared);
  useEffect(() => (denied ? photoSources.onCameraAllowed(() => onAllowed()) : undefined), [denied]);

  async function openSettings() {
    await beforeLeaving?.();
    setSteps(await photoSources.openSettings());
  }

  return (
    <Notice tone="warning" message={[messages[obstacle], steps].filter(Boolean).join('\n\n')}>
      {denied && <Button label="Open Settings" size="small" onPress={openSettings} />}
    </Notice>
  );
}
