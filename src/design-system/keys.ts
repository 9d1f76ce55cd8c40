/** Props for a view whose buttons must leave a browser's focus in the field that has it. */
export const keepsFocus: object = {
  onMouseDown: (event: { preventDefault(): void }) => event.preventDefault(),
};

/** Props that run a handler for a hardware key, by its name. Only browsers report keys to views. */
export function onKeys(handlers: Partial<Record<string, () => void>>): object {
  return {
    onKeyDown(event: { key?: string; preventDefault(): void }) {
      const handler = handlers[event.key ?? ''];
      if (!handler) return;
      event.preventDefault();
      handler();
    },
  };
}
