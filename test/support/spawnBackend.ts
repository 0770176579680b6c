import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const ENTRY_PATH = path.join(__dirname, '../../backend/src/main.ts');

export type SpawnedBackend = Awaited<ReturnType<typeof spawnBackend>>;

/** Starts the production entry in a process of its own, and resolves once it listens. */
export async function spawnBackend(
  environment: Record<string, string>,
  logLevel: 'info' | 'debug' = 'info',
) {
  const child = spawn(process.execPath, ['--import', 'tsx', ENTRY_PATH], {
    env: {
      ...process.env,
      ...environment,
      HOST: '127.0.0.1',
      LOG_LEVEL: logLevel,
    },
  });
  const closing = once(child, 'close');
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', chunk => {
        output += chunk;
        const address = /Server listening at (http:[\d/.:]+)"/.exec(output);
        if (address?.[1]) {
          resolve(address[1]);
        }
      });
    }
    child.once('close', () =>
      reject(new Error(`The backend exited before it listened:\n${output}`)),
    );
  });

  return {
    url,
    processId: child.pid,
    /** Returns everything written to standard output and standard error so far. */
    getOutput: () => output,
    async stopProcess(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      await closing;
    },
  };
}
