/** The factor that the app applies to text itself. Phones scale text on their own. */
export const ownTextScale: number = 1;
