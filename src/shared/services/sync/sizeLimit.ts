import { Refusal } from '../../utils/refusal';

export const MEGABYTE = 1024 * 1024;
export const MAX_IMPORT_MB = 128;

export const isOversized = (bytes: number) => bytes > MAX_IMPORT_MB * MEGABYTE;

export function refuseOversized(bytes: number): void {
  if (!isOversized(bytes)) return;
  const megabytes = Math.ceil(bytes / MEGABYTE);
  throw new Refusal(
    `This file is ${megabytes} MB, and the most that can be imported is ${MAX_IMPORT_MB} MB`,
  );
}
