import clamp from 'lodash-es/clamp';
import type { PhotoSize } from '../../../shared/ledger/photos/photos';

const MAX_SCALE = 5;

export interface Point {
  x: number;
  y: number;
}

/** A photo is scaled about the middle of the stage, then moved. */
export interface Pose extends Point {
  scale: number;
}

export const AT_REST: Pose = { scale: 1, x: 0, y: 0 };

/** The size at which a photo just fits the stage. */
function fitted(photo: PhotoSize, stage: PhotoSize): PhotoSize {
  // An imported row may have no usable size.
  const { width, height } = photo.width > 0 && photo.height > 0 ? photo : stage;
  const fit = Math.min(stage.width / width, stage.height / height);
  return { width: width * fit, height: height * fit };
}

/** The nearest pose in which no edge of a zoomed photo has come inside the stage. */
export function withinBounds(pose: Pose, photo: PhotoSize, stage: PhotoSize): Pose {
  const scale = clamp(pose.scale, 1, MAX_SCALE);
  const { width, height } = fitted(photo, stage);
  const clamped = (offset: number, side: number, room: number) => {
    const slack = Math.max(0, (side * scale - room) / 2);
    return clamp(offset, -slack, slack);
  };
  return {
    scale,
    x: clamped(pose.x, width, stage.width),
    y: clamped(pose.y, height, stage.height),
  };
}

/** Zooms so that the part of the photo at `focus`, a point on the stage, stays there. */
export function zoomedAbout(pose: Pose, factor: number, focus: Point, stage: PhotoSize): Pose {
  const scale = clamp(pose.scale * factor, 1, MAX_SCALE);
  const moved = (offset: number, from: number) => from - ((from - offset) * scale) / pose.scale;
  return {
    scale,
    x: moved(pose.x, focus.x - stage.width / 2),
    y: moved(pose.y, focus.y - stage.height / 2),
  };
}

/** Which way a released drag was meant to go along one axis: 1, -1, or 0 for back to its place. */
export function swipeOf(distance: number, velocity: number, span: number): number {
  const reach = distance + velocity * 0.15;
  return Math.abs(reach) > span / 4 && reach * distance > 0 ? Math.sign(distance) : 0;
}

/** The pose on a stage of another size, with the same part of the photo in the middle. */
export function restaged(pose: Pose, photo: PhotoSize, from: PhotoSize, to: PhotoSize): Pose {
  const ratio = fitted(photo, to).width / fitted(photo, from).width || 0;
  return withinBounds({ ...pose, x: pose.x * ratio, y: pose.y * ratio }, photo, to);
}
