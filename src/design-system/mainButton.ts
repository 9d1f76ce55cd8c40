/** Keeps what floats at the bottom of a screen, such as a toast, off that screen's main button. */
import { useContext, useLayoutEffect, useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import { space } from './tokens/space';
import { overlap } from './touch/box';
import { boxOf } from './touch/boxOf';
import { LayerContext } from './touch/Layer';
import type { LayerState } from './touch/layers';

const buttons = new Map<RefObject<View | null>, LayerState | null>();
const watchers = new Set<() => void>();

/** For whatever can move a main button without laying it out again, as scrolling does. */
export const mainButtonMoved = () => watchers.forEach(watcher => watcher());

/** The props of a button that is the screen's main one, if `main` is true. */
export function useMainButton(main: boolean) {
  const ref = useRef<View>(null);
  const layer = useContext(LayerContext);
  useLayoutEffect(() => {
    if (!main) return;
    buttons.set(ref, layer);
    return () => {
      buttons.delete(ref);
      mainButtonMoved();
    };
  }, [layer, main]);
  return main ? { ref, onLayout: mainButtonMoved } : undefined;
}

/**
 * Props for two views: `dock`, whose bottom edge stays put, and `content` inside it, which rises as
 * far as it must to clear the main button.
 */
export function useClearOfMainButton() {
  const dock = useRef<View>(null);
  const content = useRef<View>(null);
  const layer = useContext(LayerContext);
  const [rise, setRise] = useState(0);

  function riseOver(button: View | null) {
    const [box, outer, inner] = [button, dock.current, content.current].map(boxOf);
    if (!box || !outer || !inner) return 0;
    const bottom = outer.top + outer.height;
    const atRest = { ...inner, top: bottom - inner.height };
    return overlap(box, atRest) ? Math.round(bottom - box.top + space.lg) : 0;
  }

  function check() {
    const own = [...buttons.keys()].filter(button => buttons.get(button) === layer);
    setRise(Math.max(0, ...own.map(button => riseOver(button.current))));
  }

  useLayoutEffect(() => {
    check();
    watchers.add(check);
    return () => {
      watchers.delete(check);
    };
  });
  return { dock: { ref: dock, onLayout: check }, content: { ref: content }, rise };
}
