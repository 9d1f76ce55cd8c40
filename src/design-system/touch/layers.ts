import { Platform } from 'react-native';

/** A screen, sheet or dialog. */
export interface LayerState {
  shown: boolean;
  parent: LayerState | null;
}

/** The overlays that are open, from back to front. */
const overlays: LayerState[] = [];

export const inSight = (layer: LayerState | null): boolean =>
  !layer || (layer.shown && inSight(layer.parent));

export const isWithin = (layer: LayerState | null | undefined, outer: LayerState): boolean =>
  !!layer && (layer === outer || isWithin(layer.parent, outer));

/** Whether the seller can use a layer now: it is the overlay in front, or in sight with none open. */
export function inFront(layer: LayerState | null): boolean {
  const overlay = overlays.at(-1);
  return overlay ? isWithin(layer, overlay) : inSight(layer);
}

/**
 * Whether a layer's controls may act. A phone has nothing like a browser's `inert`, so a hardware
 * keyboard's Tab stops at controls that are covered or hidden, and they must refuse for themselves.
 */
export const mayAct = (layer: LayerState | null) => Platform.OS === 'web' || inFront(layer);

/** Puts a layer over all others, until the function that it returns is called. */
export function raise(layer: LayerState): () => void {
  overlays.push(layer);
  return () => {
    overlays.splice(overlays.indexOf(layer), 1);
  };
}
