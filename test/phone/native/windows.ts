import type { Behaviour, Fabric } from './fabric';
import { viewAt } from './geometry';
import type { Host } from './host';
import { FRAME_MS } from './loop';
import { ancestry, isWindow, type Point, type View } from './view';

/** Android gives a dialog the keyboard's focus only once it has been drawn. */
const DIALOG_FOCUS_MS = 6 * FRAME_MS;

const isModal = (view: View) => view.name === 'RCTModalHostView';

/** The app's own window, and the modals and overlays above it. */
export class Windows implements Behaviour {
  private open: { view: View; at: number }[] = [];
  private dismissedAt = -Infinity;

  constructor(
    private readonly host: Host,
    private readonly fabric: Fabric,
  ) {}

  get front(): View {
    return this.open.at(-1)?.view ?? this.fabric.root;
  }

  /** The view that a finger lands on. */
  viewAt(point: Point): View | undefined {
    return viewAt(this.front, point, this.host.device.platform);
  }

  /** Android's InputMethodManager ignores a view whose window does not have the focus. */
  mayShowKeyboard(view: View): boolean {
    const { device, loop } = this.host;
    if (device.platform === 'ios') return true;
    const top = this.open.at(-1);
    return (
      ancestry(view).find(isWindow) === top?.view && (!top || loop.now >= top.at + DIALOG_FOCUS_MS)
    );
  }

  mounted(view: View) {
    if (!isWindow(view)) return;
    const { device, loop, fault } = this.host;
    if (isModal(view)) {
      // RCTModalHostViewComponentView.mm takes itself to be shown, whatever UIKit answers.
      const beside = this.open.some(
        other => isModal(other.view) && !ancestry(view).includes(other.view),
      );
      if (device.platform === 'ios' && (beside || loop.now < this.dismissedAt + FRAME_MS)) {
        fault(
          'iOS does not present a Modal while another is shown or leaving, and the app freezes',
        );
      }
      loop.add(() => this.fabric.emit(view, 'topShow'), { delay: 1 });
    }
    this.open.push({ view, at: loop.now });
  }

  unmounted(view: View) {
    if (!isWindow(view)) return;
    this.open = this.open.filter(other => other.view !== view);
    if (isModal(view)) this.dismissedAt = this.host.loop.now;
  }
}
