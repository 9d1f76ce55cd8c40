import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createQueue } from './queue';

const storage = createAsyncStorage('card-shop-point');

interface Options<T> {
  /** Gives the value in the shape that the app trusts, and throws if it cannot. */
  check?: (stored: unknown) => T;
  /** What the seller is told, once, when the value is found damaged. */
  whenDamaged?: string;
}

const damage = new Set<string>();

/** The messages of the values that have been found damaged since this was last asked. */
export function takeDamageMessages(): string[] {
  const messages = [...damage];
  damage.clear();
  return messages;
}

/**
 * One small JSON value in AsyncStorage. Its writes land in the order in which they were made. A
 * damaged value is dropped and reads as null, since none is worth keeping the records shut for.
 */
export function storedValue<T>(key: string, { check, whenDamaged }: Options<T> = {}) {
  const enqueue = createQueue();
  async function read(): Promise<T | null> {
    const text = await storage.getItem(key);
    if (text === null) return null;
    try {
      return check ? check(JSON.parse(text)) : JSON.parse(text);
    } catch {
      if (whenDamaged) damage.add(whenDamaged);
      await storage.removeItem(key).catch(() => undefined);
      return null;
    }
  }
  return {
    read: () => enqueue(read),
    write(value: T) {
      // A form changes its values in place, so they are taken as they are now.
      const text = JSON.stringify(value);
      return enqueue(() => storage.setItem(key, text));
    },
    remove: () => enqueue(() => storage.removeItem(key)),
  };
}
