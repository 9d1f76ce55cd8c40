import type { AppearanceChoice } from './settings';

/** Colours the page itself, and leaves the choice where index.html finds it before first paint. */
export function applyAppearance(choice: AppearanceChoice): void {
  document.documentElement.dataset.appearance = choice;
  localStorage.setItem('appearance', choice);
}
