import { Refusal } from '../../utils/refusal';

export const MEGABYTE = 1024 * 1024;

/** In megabytes. What the app writes and what it reads are held to the same figures. */
export const limits = {
  /** An export, by itself or inside a backup: about a million sales with linked cards. */
  export: 1024,
  picture: 64,
  /** A whole file, packed or unpacked. On Android the file library cannot read past 2 GB. */
  file: 2047,
};

export const isOver = (limit: keyof typeof limits, bytes: number) =>
  bytes > limits[limit] * MEGABYTE;

/** `what` starts the message: "This file is". */
export function refuseOver(limit: keyof typeof limits, bytes: number, what: string): void {
  if (!isOver(limit, bytes)) return;
  const megabytes = Math.ceil(bytes / MEGABYTE);
  throw new Refusal(
    `${what} ${megabytes} MB, and the most that can be imported is ${limits[limit]} MB`,
  );
}
