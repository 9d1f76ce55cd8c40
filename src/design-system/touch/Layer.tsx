import { createContext, useContext, useLayoutEffect, useRef, type ReactNode } from 'react';
import { layerChanged, type LayerState } from './doubleTap';

export const LayerContext = createContext<LayerState | null>(null);

interface Props {
  /** False while it stays mounted but is hidden or covered. A change redraws nothing inside. */
  shown?: boolean;
  /** Controls outside it stay in sight, as the tab bar does over a tab's screen. */
  partial?: boolean;
  children: ReactNode;
}

/** Tells the double-tap rule when a screen, sheet or dialog comes into sight or leaves it. */
export function Layer({ shown = true, partial, children }: Props) {
  const layer = useRef<LayerState>({ shown, parent: useContext(LayerContext) }).current;
  useLayoutEffect(() => {
    layer.shown = shown;
    if (!shown) return;
    layerChanged(layer, partial);
    return () => layerChanged(layer, partial);
  }, [layer, shown, partial]);
  return <LayerContext value={layer}>{children}</LayerContext>;
}
