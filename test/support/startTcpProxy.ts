import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

export type TcpProxy = Awaited<ReturnType<typeof startTcpProxy>>;

/** Gives a loopback server an address that survives its restarts, and counts the bytes in both directions. */
export async function startTcpProxy(initialTargetUrl?: string) {
  const sockets = new Set<Socket>();
  let targetUrl = initialTargetUrl;
  let byteCount = 0;

  function forwardBytes(source: Socket, destination: Socket) {
    sockets.add(source);
    source.setNoDelay().pipe(destination);
    source.on('data', chunk => (byteCount += chunk.length));
    source.on('error', () => destination.destroy());
    source.on('close', () => sockets.delete(source));
  }

  function dropConnections() {
    sockets.forEach(socket => socket.destroy());
  }

  const server = createServer(client => {
    if (!targetUrl) {
      client.resetAndDestroy();
      return;
    }
    const upstream = connect(Number(new URL(targetUrl).port), '127.0.0.1');
    forwardBytes(client, upstream);
    forwardBytes(upstream, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    getByteCount: () => byteCount,
    dropConnections,

    /** Without a `url`, new connections are reset. */
    setTarget(url: string | undefined) {
      targetUrl = url;
    },

    async stopProxy() {
      dropConnections();
      await once(server.close(), 'close');
    },
  };
}
