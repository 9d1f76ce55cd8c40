/** What a seller reads off the screen in front. */
import type { App } from './app';
import { nameOf, viewsInFront, type Name } from './controls';
import { boxOf } from './native/geometry';
import { ancestry, isScroller, isText, textOf, within, type View } from './native/view';

export const withRole = (app: App, role: string) =>
  viewsInFront(app.process).filter(({ props }) => (props.role ?? props.accessibilityRole) === role);

export const withId = (app: App, testId: string, top?: View) =>
  (top ? within(top) : viewsInFront(app.process)).filter(({ props }) => props.testID === testId);

/** All the text that is drawn, run together, without the names that only a screen reader has. */
export const words = (app: App) =>
  viewsInFront(app.process).filter(isText).map(textOf).join('').replace(/\s+/g, ' ');

export const alerts = (app: App) => withRole(app, 'alert').map(textOf);
export const headings = (app: App) => withRole(app, 'heading').map(textOf);
export const toast = (app: App) => withRole(app, 'status').map(textOf).join('\n');

/** Sell's strip: revenue, cards sold and profit. */
export function today(app: App) {
  const [revenue, cards, profit] = ['revenue', 'cards', 'profit'].map(name =>
    app.textOf(`today-${name}`),
  );
  return { revenue, cards, profit };
}

/** The names of summary lines and other groups, such as "Profit: $5.00. Cost unknown". */
export const groups = (app: App) => withRole(app, 'group').map(nameOf);

/** The summary lines by label, without their notes. Of two with one label, the lower counts. */
export const figures = (app: App): Record<string, string> =>
  Object.fromEntries(
    groups(app).flatMap(name => {
      const line = /^(.+?): (.+?)(\. |$)/.exec(name);
      return line ? [[line[1], line[2]]] : [];
    }),
  );

/** The one control of that name. */
export function only(app: App, name: Name): View {
  const [found, ...others] = app.controls(name);
  if (others.length > 0) throw new Error(`Several controls match:\n${app.names(name).join('\n')}`);
  return found ?? app.control(name);
}

/** What a screen reader says of a control. */
export const said = (app: App, name: Name) => nameOf(only(app, name));

/** The text that is drawn on a control. */
export const textIn = (app: App, name: Name) => textOf(only(app, name));

/** The text on each control of that name, from the top of the screen down. */
export const textsIn = (app: App, name: Name) =>
  app
    .controls(name)
    .sort((a, b) => boxOf(a).y - boxOf(b).y)
    .map(textOf);

export const isChecked = (app: App, name: Name) =>
  only(app, name).props.accessibilityState?.checked;

/** Whether all of a view shows, with no edge of the screen or of a list across it. */
export function inFullView(app: App, view: View): boolean {
  const { x, y, width, height } = boxOf(view);
  const frames = ancestry(view).filter(isScroller).map(boxOf);
  return [{ ...app.device.screen, x: 0, y: 0 }, ...frames].every(
    frame =>
      x >= frame.x &&
      y >= frame.y &&
      x + width <= frame.x + frame.width &&
      y + height <= frame.y + frame.height,
  );
}
