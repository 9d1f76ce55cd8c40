import { newId } from '../ids';
import { photoDatabase } from './database.web';
import {
  LONG_SIDE,
  type CameraFeed,
  type Choice,
  type Obstacle,
  type PhotoFault,
  type PhotoSources,
} from './types';

const MAX_BYTES = 64 * 1024 * 1024;

/** By the name of the error from `getUserMedia`. */
const obstacles: Record<string, Obstacle> = {
  NotAllowedError: 'denied',
  SecurityError: 'restricted',
  NotFoundError: 'noCamera',
};

/** Copies a file's bytes, since the file itself may be moved or changed once it is chosen. */
async function hold(file: File, source: string): Promise<PhotoFault | null> {
  if (file.size > MAX_BYTES) return 'tooLarge';
  const bytes = await file.arrayBuffer().catch(() => null);
  if (!bytes) return 'unreadable';
  try {
    await (await photoDatabase()).put('sources', bytes, source);
    return null;
  } catch {
    return 'noSpace';
  }
}

async function choiceOf(files: File[], room: number): Promise<Choice> {
  const picked: Choice['picked'] = [];
  const failed: Choice['failed'] = [];
  for (const file of files.slice(0, room)) {
    const source = newId();
    const fault = await hold(file, source);
    if (fault) failed.push({ label: file.name, fault });
    else picked.push({ label: file.name, source });
  }
  return { picked, failed, extra: Math.max(0, files.length - room) };
}

function chooseFiles(): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: 'image/*', multiple: true, hidden: true });
  // Safari can drop the events of an input that is not in the page.
  document.body.append(input);
  return new Promise<File[]>(resolve => {
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  }).finally(() => input.remove());
}

async function feedOf(stream: MediaStream): Promise<CameraFeed> {
  const video = document.createElement('video');
  Object.assign(video, { srcObject: stream, muted: true, playsInline: true, autoplay: true });
  video.style.cssText = 'position: absolute; width: 100%; height: 100%; object-fit: contain';
  video.ariaHidden = 'true';
  const stop = () => stream.getTracks().forEach(track => track.stop());
  await video.play().catch(error => {
    stop();
    throw error;
  });
  return {
    stop,
    showIn(view) {
      if (view instanceof HTMLElement) view.append(video);
    },
    async snap({ room }) {
      if (!stream.active) return { obstacle: 'cameraFailed' };
      const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
      canvas.getContext('2d')?.drawImage(video, 0, 0);
      const frame = await canvas.convertToBlob({ type: 'image/jpeg', quality: 1 });
      return choiceOf([new File([frame], 'The new photo')], room);
    },
  };
}

export const photoSources: PhotoSources = {
  async camera({ mayLeave }) {
    await mayLeave;
    const video = { facingMode: 'environment', width: { ideal: LONG_SIDE } };
    const opening = navigator.mediaDevices
      .getUserMedia({ video })
      .then(feedOf)
      .then(
        feed => ({ feed }),
        (error: Error) => ({ obstacle: obstacles[error.name] ?? 'cameraFailed' }),
      );
    return { opening };
  },

  // The chooser opens only within the tap itself, so the draft is stored while it opens.
  library: async ({ room }) => choiceOf(await chooseFiles(), room),

  openSettings: async () =>
    'A page cannot open the browser’s settings. Tap the icon to the left of the address, set Camera to Allow, then tap Camera again.',

  onCameraAllowed(listener) {
    const watching = new AbortController();
    navigator.permissions.query({ name: 'camera' }).then(
      status => {
        const onChange = () => status.state !== 'denied' && listener();
        status.addEventListener('change', onChange, { signal: watching.signal });
      },
      // A browser that does not tell leaves the message up until Camera is tapped again.
      () => undefined,
    );
    return () => watching.abort();
  },
};
