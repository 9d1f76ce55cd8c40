/** The start of a script that `prepareFlow` makes, with the bundle and the stand-in in one runtime. */
import './builtIns';
import { loadYoga } from 'yoga-layout/load';
import { App } from '../app';
import { install, type Scene } from '../install';
import type { Platform } from '../native/device';
import type { Realm } from '../native/host';

declare const platform: Platform;
declare function runBundle(): void;
declare function print(text: string): void;

// The bundle is given timers of the stand-in's own, in place of this one.
const nextTask = setTimeout;

const engine = {
  realm: globalThis as Realm,
  runBundle,
  microtasks: () => new Promise<void>(resolve => nextTask(resolve, 0)),
};

/** Runs a flow on an app that has yet to be launched, which it may launch once. */
export async function onHermes(flow: (app: App) => Promise<unknown>, scene?: Scene) {
  try {
    const device = install(platform, { timeZone: 'UTC', ...scene });
    print(JSON.stringify({ result: await flow(new App(device, () => engine, await loadYoga())) }));
  } catch (error) {
    print(JSON.stringify({ error: (error as Error).stack ?? String(error) }));
  }
}
