import { bundleEntries, OUTPUT_DIRECTORY } from '@sumbi/api/scripts/bundleEntries';
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { afterAll } from 'vitest';
import { printServerProblem } from '../support/serverLog';

export interface ServerProcess {
  origin: string;
  /** Resolves with the exit code, which is null after SIGKILL. */
  sendSignal(signal: NodeJS.Signals): Promise<number | null>;
}

/** Rejects with the process's stderr if the server does not start. */
async function spawnBundle(
  bundlePath: string,
  environment: Record<string, string>,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, [bundlePath], {
    env: { ...process.env, ...environment, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info' },
  });
  const exit = once(child, 'exit');
  const stderr = text(child.stderr);
  const port = await new Promise<number>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      printServerProblem(line);
      if (line.includes('server started')) resolve(JSON.parse(line).port);
    });
    void stderr.then((message) => reject(new Error(message)));
  });
  return {
    origin: `http://127.0.0.1:${port}`,
    async sendSignal(signal) {
      child.kill(signal);
      const [exitCode] = await exit;
      return exitCode;
    },
  };
}

/** Builds the production bundle for a Vitest file, and returns a function that runs it in a process. */
export async function buildSuiteBundle(): Promise<
  (environment: Record<string, string>) => Promise<ServerProcess>
> {
  const bundleName = `test-${randomUUID()}`;
  const bundlePath = join(OUTPUT_DIRECTORY, `${bundleName}.js`);
  await bundleEntries({ [bundleName]: 'server/main.ts' });
  afterAll(() => Promise.all([rm(bundlePath), rm(`${bundlePath}.map`)]));
  return (environment) => spawnBundle(bundlePath, environment);
}
