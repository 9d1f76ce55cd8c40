import type { Device } from './device';
import { Loop } from './loop';

/** The globals of the JavaScript runtime that the bundle runs in. */
export type Realm = typeof globalThis & Record<string, unknown>;

/** A JavaScript engine that has yet to run the bundle. */
export interface Engine {
  realm: Realm;
  runBundle(): void;
  /** Resolves once every promise's callbacks have run. */
  microtasks(): Promise<void>;
}

type Callable = Record<string, (...args: unknown[]) => void>;

/** What every part of the native side needs of the app's process. */
export class Host {
  readonly loop: Loop;
  /** JavaScript's modules that native code can call, by name. */
  readonly callable = new Map<string, () => Callable>();

  constructor(
    readonly device: Device,
    readonly engine: Engine,
    /** Fails the test. */
    readonly fault: (message: string) => void,
  ) {
    this.loop = new Loop(engine.microtasks, error =>
      fault(`Uncaught: ${(error as Error | undefined)?.stack ?? error}`),
    );
  }

  /** A value as it arrives in the app: plain data, made of the app's own objects. */
  copy<Value>(value: Value): Value {
    return typeof value === 'object' ? this.engine.realm.JSON.parse(JSON.stringify(value)) : value;
  }

  call(module: string, method: string, ...args: unknown[]) {
    this.loop.add(() =>
      this.callable
        .get(module)?.()
        [method]?.(...this.copy(args)),
    );
  }

  /** An event of a native module. */
  emit(name: string, payload?: unknown) {
    this.call('RCTDeviceEventEmitter', 'emit', name, payload);
  }

  /** Does a module's work as another thread would, and answers in a task of its own. */
  promise(work: () => unknown): Promise<unknown> {
    const { Promise: AppPromise, Error: AppError } = this.engine.realm;
    return new AppPromise((resolve, reject) => {
      const start = () =>
        new Promise(done => done(work())).then(
          result => this.loop.add(() => resolve(this.copy(result))),
          ({ message, code }) =>
            this.loop.add(() => reject(Object.assign(new AppError(message), { code }))),
        );
      this.loop.add(start, { delay: this.device.answerMs });
    });
  }

  /** Makes calling a method that `methods` lacks a fault. Mark an optional one as undefined. */
  strict(name: string, methods: object): object {
    return new Proxy(methods, {
      get: (target, key) => {
        if (key in target || typeof key === 'symbol') return Reflect.get(target, key);
        return () => this.fault(`The stand-in has no native method ${name}.${key}`);
      },
    });
  }
}
