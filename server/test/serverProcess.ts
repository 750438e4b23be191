import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { resolveProjectPath } from '../src/platform/paths';
import type { Environment } from '../src/platform/settings';

const NODE_ARGUMENTS = {
  source: ['--import', 'tsx', 'server/src/main.ts'],
  build: ['server/dist/main.js'],
};

export interface ServerProcess {
  url: string;
  /** Sends `signal`, SIGTERM by default, and resolves to the exit code. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

/** Runs the production entry point in its own process, on a free loopback port. */
export async function startServerProcess(
  entryPoint: keyof typeof NODE_ARGUMENTS,
  environment: Environment,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, NODE_ARGUMENTS[entryPoint], {
    cwd: resolveProjectPath(),
    env: { ...environment, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');

  const url = await new Promise<string>((resolve, reject) => {
    child.on('exit', code => reject(new Error(`The server process exited with code ${code}`)));
    createInterface(child.stdout).on('line', line => {
      const address = /Server listening at (http[^"]+)/.exec(line)?.[1];
      if (address) {
        resolve(address);
      }
    });
  });

  async function stop(signal?: NodeJS.Signals): Promise<number | null> {
    child.kill(signal);
    await exit;
    return child.exitCode;
  }

  return { url, stop };
}
