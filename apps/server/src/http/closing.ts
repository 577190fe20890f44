import type { FastifyInstance } from 'fastify';
import type { Socket } from 'node:net';

const GRACE_MS = 20_000;

/** Lets requests in flight finish when `app` closes, and waits for no connection that has none. */
export function closeGracefully(app: FastifyInstance): void {
  const { server } = app;
  const sockets = new Set<Socket>();
  server.on('connection', (socket) => {
    sockets.add(socket.once('close', () => sockets.delete(socket)));
  });

  app.addHook('preClose', (done) => {
    const sweep = setInterval(() => {
      server.closeIdleConnections();
      // Browsers open spare connections, which Node does not count as idle.
      for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
    }, 50).unref();
    const deadline = setTimeout(() => server.closeAllConnections(), GRACE_MS).unref();
    server.once('close', () => [sweep, deadline].forEach(clearTimeout));
    done();
  });
}
