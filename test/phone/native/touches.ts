import type { Fabric } from './fabric';
import { boxOf } from './geometry';
import type { NativeGestures } from './gestures';
import type { Host } from './host';
import type { Keyboard } from './keyboard';
import { isField, type Point, type View } from './view';
import type { Windows } from './windows';

export interface Finger {
  identifier: number;
  target: View;
  landedAt: Point;
  point: Point;
  /** The native gesture that has taken it from JavaScript. */
  pan?: ReturnType<NativeGestures['panFor']>;
}

/**
 * Fingers on the screen. iOS sends each to the view that it landed on (RCTSurfaceTouchHandler.mm).
 * Android sends all to the first one's view, until the last has lifted (JSTouchDispatcher.kt).
 */
export class Touches {
  private down: Finger[] = [];

  constructor(
    private readonly host: Host,
    private readonly fabric: Fabric,
    private readonly windows: Windows,
    private readonly keyboard: Keyboard,
    private readonly gestures: NativeGestures,
  ) {}

  private send(type: string, finger: Finger) {
    const touchOf = ({ identifier, target, point }: Finger) => ({
      identifier,
      target: target.tag,
      pageX: point.x,
      pageY: point.y,
      locationX: point.x - boxOf(target).x,
      locationY: point.y - boxOf(target).y,
      timestamp: this.host.loop.now,
    });
    const touch = touchOf(finger);
    const touches = this.down.map(touchOf);
    this.fabric.emit(finger.target, type, { ...touch, touches, changedTouches: [touch] });
  }

  land(point: Point): Finger {
    const first = this.host.device.platform === 'android' ? this.down[0] : undefined;
    const target = first?.target ?? this.windows.viewAt(point) ?? this.windows.front;
    let identifier = 0;
    while (this.down.some(other => other.identifier === identifier)) identifier += 1;
    const finger = { identifier, target, landedAt: point, point };
    this.down.push(finger);
    this.send('topTouchStart', finger);
    return finger;
  }

  move(finger: Finger, point: Point) {
    finger.point = point;
    const { target, landedAt } = finger;
    if (!finger.pan) {
      const by = { x: point.x - landedAt.x, y: point.y - landedAt.y };
      finger.pan = this.gestures.panFor(target, landedAt, by);
      if (finger.pan) this.down = this.down.filter(other => other !== finger);
      this.send(finger.pan ? 'topTouchCancel' : 'topTouchMove', finger);
    }
    finger.pan?.move(point);
  }

  lift(finger: Finger) {
    if (finger.pan) return finger.pan.end(finger.point);
    this.down = this.down.filter(other => other !== finger);
    this.send('topTouchEnd', finger);
    // A text box takes the focus by itself, whatever JavaScript makes of the touch.
    const under = this.windows.viewAt(finger.landedAt);
    if (under === finger.target && isField(under)) this.keyboard.focus(under);
  }
}
