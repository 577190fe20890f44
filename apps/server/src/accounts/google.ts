import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import * as z from 'zod';
import { unauthorised, unavailable } from '../errors';
import type { Shop } from '../shop';
import { profileName, type Identity } from './users';

const ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

/** Soon enough to follow a rotation, and still no way to flood the key server with made-up key ids. */
const REFETCH_PAUSE_MS = 1000;

const claims = z.object({
  sub: z.string().min(1),
  name: z.string().optional(),
  email: z.string().optional(),
  email_verified: z.unknown().optional(),
});

const refused = () => unauthorised('Google did not confirm this sign-in');

/** Checks Google ID tokens. An address that Google has not verified is left out of the profile. */
export function googleVerifier({ settings, clock }: Shop) {
  const keys = createRemoteJWKSet(new URL(settings.googleKeysUrl), {
    cooldownDuration: REFETCH_PAUSE_MS,
  });
  const keyFor: JWTVerifyGetKey = (header, token) =>
    keys(header, token).catch((error: unknown) => {
      const unknownKey =
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys;
      throw unknownKey ? error : unavailable('Google cannot be reached. Try again');
    });

  return async (idToken: string): Promise<Identity> => {
    if (settings.googleClientIds.length === 0) throw unauthorised('Google sign-in is not set up');
    const { payload } = await jwtVerify(idToken, keyFor, {
      algorithms: ['RS256'],
      issuer: ISSUERS,
      audience: settings.googleClientIds,
      requiredClaims: ['exp'],
      currentDate: clock.now(),
    }).catch((error: unknown) => {
      throw error instanceof errors.JOSEError ? refused() : error;
    });
    const person = claims.safeParse(payload).data;
    if (!person) throw refused();
    return {
      subject: `google:${person.sub}`,
      name: profileName(person.name ?? ''),
      email: (person.email_verified === true && person.email) || null,
    };
  };
}
