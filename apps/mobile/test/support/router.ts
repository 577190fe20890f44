import {
  PAGE_SIZE,
  type ErrorBody,
  type Route,
  type RouteReply,
  type RouteRequest,
} from '@kids-store/core';
import { AxiosError, type AxiosAdapter } from 'axios';

export class Refusal {
  constructor(
    readonly status: number,
    readonly body: Partial<ErrorBody> = {}
  ) {}
}

type Handler<R extends Route> = (
  request: RouteRequest<R>,
  token?: string
) => RouteReply<R> | Promise<RouteReply<R>>;

const paramsOf = (route: Route, url: string) => {
  const match = new RegExp(`^${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(url);
  return match && { ...match.groups };
};

/** An axios adapter that checks every request and every reply against the contract. */
export function createRouter() {
  const handlers = new Map();
  const scripts = [];
  const log = [];
  const network = { up: true };

  async function answer({ method, url, params: query = {}, headers, data }) {
    const route = [...handlers.keys()].find(
      (known) => known.method === method.toUpperCase() && paramsOf(known, url)
    );
    if (!route) throw new Error(`The stand-in has no ${method} ${url}`);
    const request = {
      params: route.params?.parse(paramsOf(route, url)),
      query: route.query?.parse(query),
      headers: route.headers?.parse({ ...headers }),
      body: route.body?.parse(JSON.parse(data)),
    };
    const token = headers.get('authorization')?.replace('Bearer ', '');
    log.push({ route, token, ...request });
    const serve = () => handlers.get(route)(request, token);
    const at = scripts.findIndex((script) => script.route === route);
    const reply = await (at < 0 ? serve() : scripts.splice(at, 1)[0].run(serve));
    return route.reply?.parse(reply);
  }

  const adapter: AxiosAdapter = async (config) => {
    if (!network.up) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const response = { status: 200, statusText: '', headers: {}, config };
    try {
      return { ...response, data: await answer(config) };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const { status, body } = error;
      const data = { code: 'refused', message: 'Refused', ...body };
      const refusal = status === 0 ? undefined : { ...response, status, data };
      throw new AxiosError(data.message, undefined, config, undefined, refusal);
    }
  };

  return {
    adapter,
    network,
    /** Answers a route from now on, in place of any earlier handler. */
    on: <R extends Route>(route: R, handler: Handler<R>) => void handlers.set(route, handler),
    /** Refuses the route's next call. Status 0 is no reply at all. */
    refuseNext(route: Route, status: number, body?: Partial<ErrorBody>) {
      scripts.push({ route, run: () => Promise.reject(new Refusal(status, body)) });
    },
    /** Serves the route's next call, and holds its reply until the returned function is called. */
    holdNext(route: Route) {
      let release;
      const released = new Promise((resolve) => (release = resolve));
      scripts.push({ route, run: (serve) => (async () => serve())().finally(() => released) });
      return release;
    },
    callsTo: (route: Route) => log.filter((entry) => entry.route === route),
  };
}

export const pageOf = <T>(items: T[], page: number) => ({
  items: items.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE),
  total: items.length,
  page,
});

export function found<T extends { id: string }>(items: T[], id: string): T {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw new Refusal(404);
  return item;
}
