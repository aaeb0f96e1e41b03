import { once } from 'node:events';
import net from 'node:net';

// Of a phone's requests, only the commit of an upload contains this field name.
const COMMIT_MARKER = 'writeIds';

/** A loopback TCP proxy between one phone and the Firestore emulator, for network faults. */
export async function startProxy({ isHanging }) {
  const [host, port] = process.env.FIRESTORE_EMULATOR_HOST.split(':');
  const upstreamsByClient = new Map();
  let isForwarding = !isHanging;
  let isAwaitingCommit = false;

  function forwardConnection(client) {
    const upstream = net.connect({ host, port: Number(port), noDelay: true });
    upstreamsByClient.set(client, upstream);
    upstream.on('error', () => client.destroy());
    client.on('data', (data) => {
      if (isAwaitingCommit && data.includes(COMMIT_MARKER)) upstream.unpipe().resume();
    });
    client.pipe(upstream).pipe(client);
  }

  function closeConnection(client) {
    client.destroy();
    upstreamsByClient.get(client)?.destroy();
    upstreamsByClient.delete(client);
  }

  const server = net.createServer({ noDelay: true }, (client) => {
    upstreamsByClient.set(client, null);
    client.on('error', () => closeConnection(client));
    client.on('close', () => closeConnection(client));
    if (isForwarding) forwardConnection(client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  /** Cuts the open connections. New ones are accepted and get no response until `resumeTraffic`. */
  function suspendTraffic() {
    isForwarding = false;
    isAwaitingCommit = false;
    [...upstreamsByClient.keys()].forEach(closeConnection);
  }

  function resumeTraffic() {
    if (isForwarding) return;
    isForwarding = true;
    [...upstreamsByClient.keys()].forEach(forwardConnection);
  }

  /** The next commit reaches the server, and from then on its connection gets no response. */
  function dropResponsesAfterCommit() {
    isAwaitingCommit = true;
  }

  function closeProxy() {
    suspendTraffic();
    server.close();
  }

  return {
    port: server.address().port,
    suspendTraffic,
    resumeTraffic,
    dropResponsesAfterCommit,
    close: closeProxy,
  };
}
