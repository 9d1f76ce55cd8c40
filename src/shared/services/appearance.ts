import { Appearance } from 'react-native';
import type { AppearanceChoice } from './settings';

let applied: AppearanceChoice = 'system';

/** Makes the system's own parts, such as the keyboard and pickers, match the app. */
export function applyAppearance(choice: AppearanceChoice): void {
  if (choice === applied) return;
  applied = choice;
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
}
