/** WebKitGTK through its own WebDriver, since Playwright drives only a WebKit that it has patched. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const PATIENCE_MS = 20_000;
/** Longer than the double-tap rule guards what has just appeared. */
const BETWEEN_TAPS_MS = 500;

/** Tries until `attempt` gives something, and throws its last error once patience runs out. */
export async function eventually<Result>(what: string, attempt: () => Promise<Result>) {
  let cause;
  for (const end = Date.now() + PATIENCE_MS; Date.now() < end; await sleep(100)) {
    const result = await attempt().catch(error => {
      cause = error;
    });
    if (result) return result;
  }
  throw new Error(`Gave up waiting for ${what}. ${cause ?? ''}`);
}

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** A browser with empty storage, which lasts until it is closed, as in a private tab. */
export async function openWebKit(env: Record<string, string> = {}) {
  const port = await freePort();
  const driver = spawn('WebKitWebDriver', [`--port=${port}`], {
    env: { ...process.env, ...env },
    stdio: 'ignore',
  });
  await once(driver, 'spawn');

  let base = `http://127.0.0.1:${port}`;
  async function send(method: string, path: string, body?: object) {
    const response = await fetch(base + path, { method, body: body && JSON.stringify(body) });
    const { value } = await response.json();
    if (!response.ok) throw new Error(`${value.error}: ${value.message}`);
    return value;
  }
  try {
    await eventually('WebKitWebDriver', () => send('GET', '/status'));
    base += `/session/${(await send('POST', '/session', { capabilities: {} })).sessionId}`;
  } catch (error) {
    driver.kill();
    throw error;
  }

  /** Runs a function's body in the page, and waits for the promise that it may return. */
  const run = (script: string, ...args: unknown[]) =>
    send('POST', '/execute/sync', { script, args });
  const element = async (script: string, ...args: unknown[]) =>
    Object.values((await run(script, ...args)) ?? {})[0];
  const shown = (): Promise<string> => run('return document.body.innerText');

  async function tapOne(name: string) {
    await sleep(BETWEEN_TAPS_MS);
    await eventually(`the control "${name}"`, async () => {
      const id = await element(
        `return [...document.querySelectorAll('[aria-label]:is(button, [role=tab])')].find(each =>
          new RegExp('^' + arguments[0] + '(,|$)').test(each.ariaLabel) && !each.disabled &&
          !each.closest('[inert], [aria-hidden=true]'))`,
        name,
      );
      if (!id) throw new Error(`The page has:\n${await shown()}`);
      await send('POST', `/element/${id}/click`, {});
      return id;
    });
  }

  return {
    run,
    open: (url: string) => send('POST', '/url', { url }),
    /** Taps controls by their names, up to the first comma. */
    async tap(...names: string[]) {
      for (const name of names) await tapOne(name);
    },
    async see(text: string) {
      await eventually(`"${text}"`, async () => {
        const all = await shown();
        if (all.includes(text)) return true;
        throw new Error(`The page has:\n${all}`);
      });
    },
    /** Taps a control that opens the file chooser, which WebDriver cannot answer, and gives it a file. */
    async choose(name: string, path: string) {
      await run('HTMLInputElement.prototype.click = () => {}');
      await tapOne(name);
      const id = await eventually('a file chooser', () =>
        element(`return document.querySelector('input[type=file]')`),
      );
      await send('POST', `/element/${id}/value`, { text: path });
    },
    /** Taps a control that downloads a file, and gives that file. */
    async download(name: string) {
      await run(`const create = URL.createObjectURL;
        URL.createObjectURL = blob => create((window.lastBlob = blob));
        HTMLAnchorElement.prototype.click = () => (window.downloaded = window.lastBlob);`);
      await tapOne(name);
      const bytes = await eventually('a download', () =>
        run('return window.downloaded?.arrayBuffer().then(all => [...new Uint8Array(all)])'),
      );
      return Buffer.from(bytes);
    },
    async close() {
      await send('DELETE', '').finally(() => driver.kill());
    },
  };
}

export type WebKit = Awaited<ReturnType<typeof openWebKit>>;
