import { once } from 'node:events';
import { createServer, isIPv6 } from 'node:net';
import { codeOf, CommandError } from '../errors';

export interface Endpoint {
  host: string;
  port: number;
}

/** Where a browser on this computer finds a server that listens on `host`. */
export function urlOf({ host, port }: Endpoint): string {
  const reachable = host === '0.0.0.0' || host === '::' ? '127.0.0.1' : host;
  return `http://${isIPv6(reachable) ? `[${reachable}]` : reachable}:${port}`;
}

export function cannotListen({ host, port }: Endpoint, error: unknown): never {
  const reasons: Record<string, string> = {
    EADDRINUSE: `Port ${port} is already in use. Stop what uses it, or choose another with --port.`,
    EACCES: `This user may not listen on port ${port}. Choose another with --port.`,
  };
  throw new CommandError(
    reasons[codeOf(error)] ?? `--host ${host} is not an address of this computer.`
  );
}

/** Fails now, and not after a minute of seeding, if the port is taken. */
export async function ensureFree(endpoint: Endpoint): Promise<void> {
  const probe = createServer((socket) => socket.destroy()).listen(endpoint);
  await once(probe, 'listening').catch((error: unknown) => cannotListen(endpoint, error));
  await once(probe.close(), 'close');
}
