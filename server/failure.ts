export const messageOf = (error: unknown) =>
  error instanceof Error ? error.message : String(error);

export const hasCode = (error: unknown, code: string) =>
  typeof error === 'object' && error !== null && 'code' in error && error.code === code;

/** Ends a command with the cause alone: an operator has no use for a stack trace. */
export function exitWith(error: unknown): never {
  console.error(messageOf(error));
  process.exit(1);
}
