import type { Yoga } from 'yoga-layout/load';
import {
  controlAt,
  isControl,
  isNamed,
  nameOf,
  obstacleTo,
  scrollTo,
  viewsInFront,
  type Name,
} from './controls';
import type { Device } from './native/device';
import { boxOf, contains, middleOf } from './native/geometry';
import { Host, type Engine } from './native/host';
import { fileShownBy } from './native/images';
import { FRAME_MS } from './native/loop';
import { startProcess, type AppProcess } from './native/process';
import { isText, textOf, within, type Point, type View } from './native/view';

/** How long a tap's finger stays down. */
const TAP_MS = 60;
/** The pauses after a tap at which a second one would make a double tap of it. */
const DOUBLE_TAP_GAPS_MS = [50, 100, 200];
const SWIPE_STEPS = 8;

const quoted = (name: Name) =>
  `"${typeof name === 'string' || name instanceof RegExp ? name : name.name}"`;

/** A control is missing, disabled or out of reach. */
export class CannotTap extends Error {}

/**
 * The app on a phone, in a seller's hands. Each action waits until the app is at rest, and throws if
 * the app has done anything meanwhile that a phone would refuse or log.
 */
export class App {
  /** The native side, for what a seller cannot do or see. */
  process!: AppProcess;
  /** Faults to let pass, for the bundle of an earlier release that has them. */
  knownFaults?: RegExp;
  /** Each tap also fails if a second one would break the rule for double taps. */
  checksDoubleTaps = false;
  private readonly faults = new Set<string>();

  constructor(
    readonly device: Device,
    private readonly newEngine: () => Engine,
    private readonly yoga: Yoga,
  ) {}

  /** Starts the app, after killing it if it runs. */
  async launch() {
    this.kill();
    const host = new Host(this.device, this.newEngine(), message => this.faults.add(message));
    this.process = startProcess(host, this.yoga);
    await this.settle();
  }

  /** Ends the process at once. What it had yet to do is never done. */
  kill() {
    if (!this.process) return;
    const { host, fabric } = this.process;
    this.device.startedAt += host.loop.now;
    host.loop.now = 0;
    fabric.destroy();
  }

  private check() {
    const faults = [...this.faults].filter(fault => !this.knownFaults?.test(fault));
    this.faults.clear();
    if (faults.length > 0) throw new Error(faults.join('\n'));
  }

  async settle() {
    await this.process.host.loop.settle();
    this.check();
  }

  /** Lets exactly this much time pass, whether or not the app comes to rest. */
  async wait(ms: number) {
    await this.process.host.loop.advance(ms);
    this.check();
  }

  /** The texts and the names of controls in front, one a line, as a screen reader has them. */
  text(): string {
    const read = (view: View) => (isText(view) ? textOf(view) : view.props.accessibilityLabel);
    return viewsInFront(this.process).map(read).filter(Boolean).join('\n');
  }

  textOf(testId: string): string | undefined {
    const view = viewsInFront(this.process).find(({ props }) => props.testID === testId);
    return view && textOf(view);
  }

  controls(name: Name = /./): View[] {
    return viewsInFront(this.process).filter(view => isControl(view) && isNamed(view, name));
  }

  names(name?: Name): string[] {
    return this.controls(name).map(nameOf);
  }

  private find(name: Name): { control: View; obstacle?: string } {
    let first;
    for (const control of this.controls(name)) {
      const obstacle = obstacleTo(control, this.process);
      if (!obstacle) return { control };
      first ??= { control, obstacle };
    }
    if (!first) {
      throw new CannotTap(`No control is named ${quoted(name)}. In front:\n${this.text()}`);
    }
    return first;
  }

  /** The first control of that name, or the first that a finger can get at if any can. */
  control(name: Name): View {
    return this.find(name).control;
  }

  /** What a text box holds. */
  valueOf(name: string | RegExp): string {
    return this.control({ role: 'textbox', name }).typed;
  }

  /** Why a control cannot be touched where it is now, such as "is under the keyboard". */
  obstacleTo(name: Name): string | undefined {
    return this.find(name).obstacle;
  }

  /** The contents of the files that the controls in front show as pictures. */
  pictures(): string[] {
    return this.controls().flatMap(control =>
      within(control).flatMap(view => fileShownBy(view) ?? []),
    );
  }

  /** The contents of the file that is shown at a point, over any other. */
  pictureAt(point: Point): string | undefined {
    const there = within(this.process.windows.front).filter(view => contains(boxOf(view), point));
    return there.flatMap(view => fileShownBy(view) ?? []).pop();
  }

  get keyboardShown(): boolean {
    return this.process.keyboard.shown;
  }

  /** The name of the control that has the focus. */
  get focus(): string | undefined {
    const { focused } = this.process.keyboard;
    return focused && nameOf(focused);
  }

  /** The middle of a control, which must be in reach as the screen stands. */
  pointOn(name: Name): Point {
    const obstacle = this.obstacleTo(name);
    if (obstacle) throw new CannotTap(`${quoted(name)} ${obstacle}`);
    return middleOf(boxOf(this.control(name)));
  }

  /** Scrolls to a control, unless it is in reach. */
  async scrollTo(name: Name) {
    if (!this.obstacleTo(name)) return;
    scrollTo(this.control(name), this.process);
    await this.settle();
  }

  /** Puts a finger down, and gives the function that lifts it. Neither waits for the app to rest. */
  async land(point: Point) {
    const { touches } = this.process;
    const finger = touches.land(point);
    await this.wait(0);
    return async () => {
      touches.lift(finger);
      await this.wait(0);
    };
  }

  /** Taps each control in turn, scrolling to it first if that is needed. */
  async tap(...names: Name[]) {
    for (const name of names) {
      let { control, obstacle } = this.find(name);
      if (control.props.accessibilityState?.disabled) {
        throw new CannotTap(`${quoted(name)} is disabled`);
      }
      if (obstacle) {
        await this.scrollTo(name);
        ({ control, obstacle } = this.find(name));
      }
      if (obstacle) throw new CannotTap(`${quoted(name)} ${obstacle}`);
      await this.tapAt(middleOf(boxOf(control)), control);
    }
  }

  /** Taps a point of a control or a scrim. */
  async tapAt(point: Point, control: View) {
    const label = nameOf(control);
    const lift = await this.land(point);
    await this.wait(TAP_MS);
    await lift();
    if (this.checksDoubleTaps) await this.checkDoubleTap(control, label, point);
    await this.settle();
  }

  /** A second touch may reach the same control under the same name, or none. */
  private async checkDoubleTap(control: View, label: string, point: Point) {
    // What follows a comma may count the taps.
    const sortOf = (name: string) => name.split(',')[0];
    for (const gap of DOUBLE_TAP_GAPS_MS) {
      await this.wait(gap);
      const hit = controlAt(point, this.process);
      if (hit && (hit !== control || sortOf(nameOf(hit)) !== sortOf(label))) {
        throw new Error(`A double tap on "${label}" would reach "${nameOf(hit)}"`);
      }
    }
  }

  async swipe(from: Point, by: Point) {
    const { touches } = this.process;
    const finger = touches.land(from);
    for (let step = 1; step <= SWIPE_STEPS; step += 1) {
      await this.wait(FRAME_MS);
      const part = step / SWIPE_STEPS;
      touches.move(finger, { x: from.x + by.x * part, y: from.y + by.y * part });
    }
    await this.wait(FRAME_MS);
    touches.lift(finger);
    await this.settle();
  }

  /** Taps a text box, and replaces what it holds. */
  async fill(name: string | RegExp, text: string) {
    await this.tap({ role: 'textbox', name });
    if (!this.process.keyboard.focused) throw new Error(`${quoted(name)} took no focus`);
    this.process.keyboard.edit(() => text);
    await this.settle();
  }

  /** Presses keys, which go to whatever has the focus. `\n` is Return. */
  async type(keys: string) {
    const { keyboard } = this.process;
    for (const key of keys) {
      if (key === '\n') keyboard.pressReturn();
      else keyboard.edit(text => text + key);
      await this.settle();
    }
  }

  /** Android's Back, which goes to the keyboard, else to a dialog, else to the app. */
  async back() {
    const { host, fabric, windows, keyboard } = this.process;
    if (keyboard.shown) keyboard.lower();
    else if (windows.front !== fabric.root) fabric.emit(windows.front, 'topRequestClose');
    else host.emit('hardwareBackPress', {});
    await this.settle();
  }

  /** Locks the screen or goes to another app. The app's timers stand still until `comeBack`. */
  async leave() {
    this.process.setAppState('background');
    await this.settle();
  }

  async comeBack() {
    this.process.setAppState('active');
    await this.settle();
  }
}
