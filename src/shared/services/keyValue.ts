import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createQueue } from './queue';

const storage = createAsyncStorage('card-shop-point');

/** One small JSON value in AsyncStorage. Its writes land in the order in which they were made. */
export function storedValue<T>(key: string) {
  const enqueue = createQueue();
  return {
    read: () => enqueue<T | null>(async () => JSON.parse((await storage.getItem(key)) ?? 'null')),
    write: (value: T) => enqueue(() => storage.setItem(key, JSON.stringify(value))),
    remove: () => enqueue(() => storage.removeItem(key)),
  };
}
