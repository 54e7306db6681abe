import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

const PRODUCTION_ENTRY = fileURLToPath(new URL('../../api/server/main.ts', import.meta.url));

export interface ServerProcess {
  origin: string;
  /** Resolves with the exit code, which is null after SIGKILL. */
  sendSignal(signal: NodeJS.Signals): Promise<number | null>;
}

/** Runs the production entry in its own process. It rejects with stderr if the server does not start. */
export async function spawnServerProcess(
  environment: Record<string, string>,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', PRODUCTION_ENTRY], {
    env: { ...process.env, ...environment, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info' },
  });
  const exit = once(child, 'exit');
  const stderr = text(child.stderr);
  const port = await new Promise<number>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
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
