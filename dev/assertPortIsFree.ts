import { once } from 'node:events';
import { createServer } from 'node:net';
import type { Configuration } from '../backend/src/configuration';

export async function assertPortIsFree({
  HOST,
  PORT,
}: Configuration): Promise<void> {
  const server = createServer().listen(PORT, HOST);
  try {
    await once(server, 'listening');
  } catch (error) {
    throw new Error(
      `The backend cannot use port ${PORT}. Stop the program that uses it, such as another \`npm run dev\`, or set PORT.`,
      { cause: error },
    );
  }
  await once(server.close(), 'close');
}
