import { createContext, useContext, useLayoutEffect, useRef, type ReactNode } from 'react';
import { layerChanged } from './doubleTap';
import { raise, type LayerState } from './layers';

export const LayerContext = createContext<LayerState | null>(null);

interface Props {
  /** False while it stays mounted but is hidden or covered. A change redraws nothing inside. */
  shown?: boolean;
  /** Controls outside it stay in sight, as the tab bar does over a tab's screen. */
  partial?: boolean;
  /** It lies over all other layers, which are out of reach meanwhile. */
  overlay?: boolean;
  children: ReactNode;
}

/** Tells the rules for touches and keys when a screen, sheet or dialog comes into sight or leaves it. */
export function Layer({ shown = true, partial, overlay, children }: Props) {
  const layer = useRef<LayerState>({ shown, parent: useContext(LayerContext) }).current;
  useLayoutEffect(() => {
    layer.shown = shown;
    if (!shown) return;
    layerChanged(layer, partial);
    return () => layerChanged(layer, partial);
  }, [layer, shown, partial]);
  useLayoutEffect(() => (overlay ? raise(layer) : undefined), [layer, overlay]);
  return <LayerContext value={layer}>{children}</LayerContext>;
}
