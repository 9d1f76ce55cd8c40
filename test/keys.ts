const NAMES: Record<string, string> = { '+': 'Add', '.': 'Decimal point' };

/** The names of the keypad's keys for `40+15`, where a plus is Add. */
export const keys = (typed: string) => [...typed].map(key => NAMES[key] ?? key);
