import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Db } from '../db/database';
import { refusal } from '../errors';
import type { Shop } from '../shop';
import { HOUR_MS } from '../time';
import { newToken } from '../tokens';

/*
 * A code is the card number, the second of issue and an 80-bit signature. It is all digits, which
 * makes the smallest QR code and survives a scanner that types in a Russian keyboard layout.
 */
const CODE = /^(\d{13})(\d{10})(\d{25})$/;
const VALID_MS = 24 * HOUR_MS;

/** A process may sign with a key as it is retired, and clocks differ a little. */
const RETIREMENT_GRACE_MS = 5 * 60_000;

function sign(secret: string, signed: string): string {
  const mac = createHmac('sha256', secret).update(signed).digest('hex');
  return BigInt(`0x${mac.slice(0, 20)}`)
    .toString()
    .padStart(25, '0');
}

/** Makes a signing key unless there is a current one. */
export async function ensureKey(db: Db): Promise<void> {
  await db
    .insertInto('qrKeys')
    .values({ secret: newToken() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export function rotateKey({ db, clock }: Shop): Promise<void> {
  return db.transaction().execute(async (tx) => {
    await tx
      .updateTable('qrKeys')
      .set({ retiredAt: clock.now() })
      .where('retiredAt', 'is', null)
      .execute();
    await ensureKey(tx);
  });
}

export async function issueCode({ db, clock }: Shop, cardNumber: string) {
  const { secret } = await db
    .selectFrom('qrKeys')
    .select('secret')
    .where('retiredAt', 'is', null)
    .executeTakeFirstOrThrow();
  const second = Math.floor(clock.now().getTime() / 1000);
  const signed = cardNumber + String(second).padStart(10, '0');
  return {
    qr: signed + sign(secret, signed),
    qrExpiresAt: new Date(second * 1000 + VALID_MS).toISOString(),
  };
}

export const invalidCode = () => refusal('qr_invalid', 'This is not a bonus card code. Scan again');

/** What a genuine code says, expired or not. A retired key vouches only for codes of its own time. */
export async function readCode(db: Db, qr: string) {
  const [, cardNumber, second, signature] = CODE.exec(qr) ?? [];
  if (!cardNumber || !second || !signature) throw invalidCode();
  const issuedAt = Number(second) * 1000;
  const keys = await db
    .selectFrom('qrKeys')
    .select('secret')
    .where((key) =>
      key('retiredAt', 'is', null).or('retiredAt', '>', new Date(issuedAt - RETIREMENT_GRACE_MS))
    )
    .execute();
  const genuine = keys.some(({ secret }) =>
    timingSafeEqual(Buffer.from(sign(secret, cardNumber + second)), Buffer.from(signature))
  );
  if (!genuine) throw invalidCode();
  return { cardNumber, expiresAt: new Date(issuedAt + VALID_MS) };
}
