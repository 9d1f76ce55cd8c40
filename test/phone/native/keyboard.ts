import type { Behaviour, Fabric } from './fabric';
import type { Host } from './host';
import { FRAME_MS } from './loop';
import { isField, isGone, isWindow, within, type Props, type View } from './view';
import type { Windows } from './windows';

const SLIDE_MS = 250;

/** The focus, text boxes and keyboards, after ReactEditText.kt and RCTTextInputComponentView.mm. */
export class Keyboard implements Behaviour {
  focused?: View;
  /** The keyboard on the screen. */
  shown = false;
  private wanted = false;
  /** How many changes each text box has reported. It takes text only from JavaScript that knows them all. */
  private readonly changes = new WeakMap<View, number>();

  constructor(
    private readonly host: Host,
    private readonly fabric: Fabric,
    private readonly windows: Windows,
  ) {}

  private get onIos() {
    return this.host.device.platform === 'ios';
  }

  /** iOS tells of the keyboard before and after it moves, and Android only after. */
  private slide(up: boolean) {
    this.wanted = up;
    const { loop, device } = this.host;
    const move = () => {
      if (this.shown === this.wanted) return;
      this.shown = this.wanted;
      const { width, height, keyboard } = device.screen;
      const covered = this.shown ? keyboard : 0;
      const event = {
        endCoordinates: { screenX: 0, screenY: height - covered, width, height: covered },
        duration: this.onIos ? SLIDE_MS : 0,
        easing: 'keyboard',
      };
      const verb = this.shown ? 'Show' : 'Hide';
      if (this.onIos) this.host.emit(`keyboardWill${verb}`, event);
      loop.add(() => this.host.emit(`keyboardDid${verb}`, event), { delay: event.duration });
    };
    loop.add(move, { delay: FRAME_MS });
  }

  /** As Android's Back does, which leaves the focus where it is. */
  lower() {
    this.slide(false);
  }

  focus(view: View) {
    if (view.props.editable === false) return;
    if (view !== this.focused) {
      this.release();
      this.focused = view;
      this.fabric.emit(view, 'topFocus');
    }
    const raises = isField(view) && view.props.showSoftInputOnFocus !== false;
    // Android leaves another field's keyboard up for one that has none.
    if (this.onIos || (raises && this.windows.mayShowKeyboard(view))) this.slide(raises);
  }

  private release() {
    const view = this.focused;
    this.focused = undefined;
    if (!view) return;
    if (isField(view)) this.fabric.emit(view, 'topEndEditing', { text: view.typed });
    this.fabric.emit(view, 'topBlur');
  }

  private blur(view: View) {
    if (view !== this.focused) return;
    this.release();
    this.lower();
  }

  private setText(view: View, text: string) {
    view.typed = text;
    if (view.props.multiline) this.host.loop.add(() => this.fabric.layOut(view));
  }

  /** The seller changes what the text box with the focus holds. */
  edit(change: (text: string) => string) {
    const view = this.focused;
    if (!view || !isField(view)) return;
    const text = change(view.typed).slice(0, view.props.maxLength);
    const eventCount = (this.changes.get(view) ?? 0) + 1;
    this.changes.set(view, eventCount);
    this.setText(view, text);
    this.fabric.emit(view, 'topChange', { text, eventCount });
  }

  /** The Return key. On Android it also clicks a button that has the focus. */
  pressReturn() {
    const view = this.focused;
    if (!view) return;
    if (!isField(view)) return this.fabric.emit(view, 'topClick');
    if (view.props.submitBehavior === 'newline') return this.edit(text => `${text}\n`);
    this.fabric.emit(view, 'topSubmitEditing', { text: view.typed });
    if (view.props.submitBehavior === 'blurAndSubmit') this.blur(view);
  }

  /** Where a hardware keyboard's Tab stops. Being transparent or covered makes no difference. */
  tabStops(): View[] {
    return within(this.windows.front, view => isGone(view) || isWindow(view)).filter(view =>
      isField(view) ? view.props.editable !== false : !this.onIos && view.props.focusable,
    );
  }

  mounted(view: View) {
    if (!isField(view)) return;
    view.typed = view.props.text ?? '';
    if (view.props.autoFocus) this.host.loop.add(() => view.mounted && this.focus(view));
  }

  updated(view: View, before: Props) {
    if (!isField(view)) return;
    const { text, editable, mostRecentEventCount } = view.props;
    if (editable === false) this.blur(view);
    if (text !== before.text) {
      this.command(view, 'setTextAndSelection', [mostRecentEventCount, text]);
    }
  }

  unmounted(view: View) {
    this.blur(view);
  }

  command(view: View, name: string, [eventCount, text]: unknown[]) {
    if (!isField(view)) return false;
    if (name === 'focus') this.focus(view);
    else if (name === 'blur') this.blur(view);
    else if (name !== 'setTextAndSelection') return false;
    else if (typeof text === 'string' && eventCount === (this.changes.get(view) ?? 0)) {
      this.setText(view, text);
    }
    return true;
  }
}
