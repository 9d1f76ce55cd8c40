import { v5 } from 'uuid';

/** Stored ids depend on this, so it never changes. */
const NAMESPACE = '6f1b0c52-8e47-4d0a-b7c3-2a95d41e7f68';

/** The same id on every device for the same parts. It has the form of a UUIDv4, as all ids do. */
export function derivedId(...parts: (string | number)[]): string {
  const id = v5(JSON.stringify(parts), NAMESPACE);
  return `${id.slice(0, 14)}4${id.slice(15)}`;
}
