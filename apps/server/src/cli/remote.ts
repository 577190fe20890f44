import { errorBody, pathOf, type Route, type RouteInput, type RouteReply } from '@kids-store/core';
import type { Command } from 'commander';
import { CommandError, ShopError } from '../errors';
import { DATA_FOLDERS, readNote } from './dataFolder';

export interface RemoteFlags {
  url?: string;
  data?: string;
  token?: string;
}

/** Bytes as the body are sent as a file. */
type Input<R extends Route> = RouteInput<R> | (Omit<RouteInput<R>, 'body'> & { body: Uint8Array });

export interface Remote {
  url: string;
  /** Sends the back-office token unless given another. A refusal is thrown as a `ShopError`. */
  call<R extends Route>(route: R, input: Input<R>, token?: string): Promise<RouteReply<R>>;
  /** The bytes of a route that answers with a file. */
  download(route: Route): Promise<AsyncIterable<Uint8Array>>;
}

/** Gives a command that talks to a running shop the options that `connect` reads. */
export const withRemoteOptions = (command: Command): Command =>
  command
    .option('--url <address>', 'the running shop (default: the one started from this folder)')
    .option('--data <dir>', 'its data folder (default: .data/shop, then .data/demo)')
    .option(
      '--token <token>',
      'the back-office token (default: ADMIN_TOKEN, then the data folder)'
    );

const sameShop = (a: string, b: string) =>
  new URL(a).origin.replace('//localhost', '//127.0.0.1') === new URL(b).origin;

/** A folder that was not named gives its token only to the shop that runs from it. */
async function locate({ url, data }: RemoteFlags) {
  if (data) return { folder: data, url: url ?? (await readNote(data, 'address')) };
  for (const folder of Object.values(DATA_FOLDERS)) {
    const address = await readNote(folder, 'address');
    if (address && (!url || sameShop(url, address))) return { folder, url: address };
  }
  return { url };
}

function queryText(query: object = {}): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    [value ?? []].flat().map((one): [string, string] => [name, String(one)])
  );
  return pairs.length > 0 ? `?${new URLSearchParams(pairs)}` : '';
}

const notAShop = (url: string, { status }: Response) =>
  new CommandError(`${url} answered ${status}, and not as a shop does.`);

async function send(
  url: string,
  route: Route,
  {
    params,
    query,
    headers,
    body,
  }: { params?: object; query?: object; headers?: object; body?: unknown },
  token: string | undefined
) {
  const isFile = body instanceof Uint8Array;
  const response = await fetch(url + pathOf(route, params) + queryText(query), {
    method: route.method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      'content-type': isFile ? 'application/octet-stream' : 'application/json',
      ...headers,
    },
    body: isFile ? body : JSON.stringify(body),
  }).catch(() => {
    throw new CommandError(`No shop answers at ${url}. Start it, or name another with --url.`);
  });
  if (response.ok) return response;
  const failure = errorBody.safeParse(await response.json().catch(() => undefined)).data;
  if (!failure) throw notAShop(url, response);
  const { code, message, ...details } = failure;
  throw new ShopError(response.status, code, message, details);
}

export async function connect(flags: RemoteFlags): Promise<Remote> {
  if (flags.url && !(/^https?:\/\//.test(flags.url) && URL.canParse(flags.url))) {
    throw new CommandError('--url must be an address such as http://127.0.0.1:3000');
  }
  const found = await locate(flags);
  const url = found.url?.replace(/\/+$/, '');
  if (!url) {
    throw new CommandError('No shop is running from here. Start one, or give --url or --data.');
  }
  const adminToken =
    flags.token ||
    process.env.ADMIN_TOKEN ||
    (found.folder && (await readNote(found.folder, 'admin-token')));

  const request = (route: Route, input: object, token?: string) => {
    const bearer = token ?? (route.access === 'admin' ? adminToken : undefined);
    if (route.access === 'admin' && !bearer) {
      throw new CommandError('The back-office token is needed: set ADMIN_TOKEN, or give --data.');
    }
    return send(url, route, input, bearer);
  };

  return {
    url,
    download: async (route) => (await request(route, {})).body ?? new Blob([]).stream(),
    async call<R extends Route>(route: R, input: Input<R>, token?: string) {
      const response = await request(route, input, token);
      const answer = response.status === 204 ? undefined : response.json();
      return answer?.catch(() => Promise.reject(notAShop(url, response))) as RouteReply<R>;
    },
  };
}
