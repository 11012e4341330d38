import { connect, createServer, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';
import type { DatabaseConfig } from '../../src/database/database-config.js';
import { listenOnLoopback } from './loopback.js';

/** Starts a loopback TCP proxy to the test database, so that a test can cut one process off from it. */
export async function startDatabaseProxy(database: DatabaseConfig) {
  const url = new URL(database.url);
  const target = { host: url.hostname, port: Number(url.port || 5432), noDelay: true };
  const sockets = new Set<Socket>();
  let isAccepting = true;
  let lastStatement: RegExp | undefined;

  /** Closes every connection and refuses new ones. */
  function disconnect() {
    isAccepting = false;
    for (const socket of sockets) socket.destroy();
  }

  const server = createServer({ noDelay: true }, (clientSocket) => {
    if (!isAccepting) return clientSocket.resetAndDestroy();
    const serverSocket = connect(target);
    for (const [socket, peer] of [
      [clientSocket, serverSocket],
      [serverSocket, clientSocket],
    ]) {
      sockets.add(socket);
      socket.on('error', () => peer.destroy()).pipe(peer);
    }
    clientSocket.on('data', (data) => lastStatement?.test(data.toString()) && disconnect());
  });
  url.host = await listenOnLoopback(server);
  onTestFinished(() => void server.close());

  return {
    database: { ...database, url: url.href },
    disconnect,
    /** Disconnects right after forwarding the first statement that matches `pattern`. */
    disconnectAfter: (pattern: RegExp) => void (lastStatement = pattern),
    acceptConnections: () => void (isAccepting = true),
  };
}
