import { inBrowser } from './inBrowser';

/** Props for a view whose buttons must leave a browser's focus in the field that has it. */
export const keepsFocus = inBrowser({
  onMouseDown: (event: { preventDefault(): void }) => event.preventDefault(),
});

/** Props that run a handler for a hardware key, by its name. Only browsers report keys to views. */
export function onKeys(handlers: Partial<Record<string, () => void>>): object {
  return inBrowser({
    onKeyDown(event: { key?: string; preventDefault(): void }) {
      const handler = handlers[event.key ?? ''];
      if (!handler) return;
      event.preventDefault();
      handler();
    },
  });
}

/** Props that close a layer on Escape. It acts on release, as a modal does, and for one layer only. */
export function onEscape(close: () => void): object {
  return inBrowser({
    onKeyUp(event: { key?: string; stopPropagation(): void }) {
      if (event.key !== 'Escape') return;
      event.stopPropagation();
      close();
    },
  });
}
