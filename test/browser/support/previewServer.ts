import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../../..');
const STARTUP_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 250;

export interface PreviewServer {
  url: string;
  stop(): Promise<void>;
}

/** Runs `npm run dev` on a free port, unless PREVIEW_URL names a server that already runs. */
export async function startPreviewServer(): Promise<PreviewServer> {
  const server = process.env.PREVIEW_URL
    ? { url: process.env.PREVIEW_URL, stop: async () => {} }
    : await spawnPreviewServer();
  try {
    await compileBundle(server.url);
  } catch (error) {
    await server.stop();
    throw error;
  }
  return server;
}

async function spawnPreviewServer(): Promise<PreviewServer> {
  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  const child = spawn('npm', ['run', 'dev', '--', '--port', String(port)], {
    cwd: PROJECT_DIRECTORY,
    // A process group of its own lets `stop` reach Expo and Metro's workers behind npm.
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      ...process.env,
      NODE_ENV: 'development',
      BROWSER: 'none',
      // Disables file watching, and with it hot reloading in the middle of a test.
      CI: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));

  const isRunning = () => child.exitCode === null && child.signalCode === null;
  const killProcessGroup = () => {
    if (child.pid && isRunning()) process.kill(-child.pid);
  };
  // A detached process does not receive the terminal's Ctrl+C.
  process.once('SIGINT', () => process.exit(130));
  process.once('exit', killProcessGroup);

  const deadlineMs = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isResponding(url))) {
    if (!isRunning() || Date.now() > deadlineMs) {
      killProcessGroup();
      throw new Error(`The dev server did not start at ${url}:\n${output}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }

  return {
    url,
    stop: async () => {
      if (!isRunning()) return;
      killProcessGroup();
      await once(child, 'exit');
    },
  };
}

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

function isResponding(url: string) {
  return fetch(url).then(
    (response) => response.ok,
    () => false,
  );
}

/** Metro compiles on the first request; without this, the first page load would time out. */
async function compileBundle(url: string) {
  const html = await (await fetch(url)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`The page at ${url} references no script`);
  const response = await fetch(new URL(bundlePath, url));
  const body = await response.text();
  if (!response.ok) throw new Error(`Bundling failed: ${body.slice(0, 2000)}`);
}
