/** The ranges that forms and import both hold records to. */
export const bounds = { maxCards: 9_999, maxCents: 99_999_999 } as const;
