import { isLoopback } from '../http/loopback';
import type { Settings } from '../settings';
import { urlOf, type Endpoint } from './addresses';

interface Started extends Endpoint {
  hasApp: boolean;
  tokenPlace: string;
}

/** What a person needs to know once the shop is up. */
export function bannerOf({ mode, googleClientIds }: Settings, started: Started): string {
  const url = urlOf(started);
  const open = mode === 'demo' && !isLoopback(started.host);
  const noSignIn = mode === 'serve' && googleClientIds.length === 0;
  return [
    mode === 'demo' ? 'The demo shop is open.' : 'The shop is open.',
    started.hasApp && `  App:   ${url}/app/`,
    `  Docs:  ${url}/docs`,
    `  The back-office token is ${started.tokenPlace}`,
    open &&
      `The stand-in sign-in is open to the network of ${started.host}: anyone there can sign in as any demo shopper.`,
    noSignIn && 'GOOGLE_CLIENT_IDS is not set, so shoppers can browse but cannot sign in.',
  ]
    .filter(Boolean)
    .join('\n');
}
