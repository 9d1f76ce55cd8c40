/** A browser's `Date` follows the system's zone by itself. */
export const zoneToFollow = (): string | undefined => undefined;
