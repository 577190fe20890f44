import type { Db } from '../db/database';
import type { Clock } from '../shop';

/** The in-process read model that lists and search are served from. */
export interface Catalogue {
  /** Resolves once everything committed so far shows in reads. */
  catchUp(): Promise<void>;
  /** When the next promotion starts or ends. */
  nextPriceChange(now: Date): Date | null;
  close(): Promise<void>;
}

export async function openCatalogue(db: Db, clock: Clock): Promise<Catalogue> {
  let moments: Date[] = [];
  async function catchUp() {
    const promotions = await db
      .selectFrom('promotions')
      .select(['startsAt', 'endsAt'])
      .where('endsAt', '>', clock.now())
      .execute();
    moments = promotions.flatMap((p) => [p.startsAt, p.endsAt]).sort((a, b) => +a - +b);
  }
  await catchUp();
  return {
    catchUp,
    nextPriceChange: (now) => moments.find((moment) => moment > now) ?? null,
    close: async () => {},
  };
}
