import { type ChildProcess, spawn } from 'node:child_process';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const LISTENING_PATTERN = /Server listening at (http:[^"]+)"/;
const UNSET_SERVER_SETTINGS = {
  DATABASE_URL: undefined,
  HOST: undefined,
  PORT: undefined,
  LOG_LEVEL: undefined,
};

export interface Program {
  child: ChildProcess;
  /** Standard output and standard error so far. */
  getOutput(): string;
  exitCode: Promise<number | null>;
}

export interface ServerProcess extends Program {
  url: string;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** Starts a TypeScript entry point as the npm scripts do, with only the given server settings. */
export function spawnProgram(
  commandArguments: string[],
  environment: Record<string, string>,
): Program {
  const child = spawn(process.execPath, ['--import', 'tsx', ...commandArguments], {
    cwd: PROJECT_DIRECTORY,
    env: {
      ...process.env,
      TSX_TSCONFIG_PATH: 'server/tsconfig.json',
      ...UNSET_SERVER_SETTINGS,
      ...environment,
    },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  }
  return {
    child,
    getOutput: () => output,
    exitCode: new Promise((resolve) => child.on('close', resolve)),
  };
}

/** Resolves once the server listens on a free loopback port. */
export async function startServerProcess(
  databaseUrl: string,
  entryPoint = 'server/main.ts',
): Promise<ServerProcess> {
  const program = spawnProgram([entryPoint], { DATABASE_URL: databaseUrl, PORT: '0' });
  const url = await new Promise<string>((resolve, reject) => {
    program.child.stdout?.on('data', function findUrl() {
      const match = LISTENING_PATTERN.exec(program.getOutput());
      if (!match) return;
      program.child.stdout?.off('data', findUrl);
      resolve(match[1]);
    });
    void program.exitCode.then(() =>
      reject(new Error(`The server exited before listening:\n${program.getOutput()}`)),
    );
  });
  return {
    ...program,
    url,
    async stop(signal = 'SIGTERM') {
      program.child.kill(signal);
      await program.exitCode;
    },
  };
}
