const MOST_CHARACTERS = 10;

/** A field's text after a key of the app's keypad. Keys that could only make it wrong do nothing. */
export function afterKey(text: string, key: string, decimals: number): string {
  if (key === 'clear') return '';
  if (key === 'backspace') return text.slice(0, -1);
  const fraction = /[.,](\d*)$/.exec(text)?.[1];
  if (!/\d/.test(key)) return decimals === 0 || fraction !== undefined ? text : (text || '0') + key;
  if (decimals > 0 && fraction !== undefined && fraction.length >= decimals) return text;
  return text.length >= MOST_CHARACTERS ? text : (text + key).replace(/^0+(?=\d)/, '');
}
