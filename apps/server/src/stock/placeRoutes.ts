import { listStores, type StoreKind } from '@kids-store/core';
import { createPlace, editPlace, getPlace, listPlaces } from '@kids-store/core/back-office/stock';
import { notFound } from '../errors';
import type { Routes } from '../http/serve';
import { byCityAndName, places, STORE_COLUMNS } from './places';

export const placeRoutes: Routes = (serve, { db }) => {
  serve(listStores, async ({ query: { kind } }) => {
    const open = places(db).where('active', '=', true);
    const items = await (kind ? open.where('kind', '=', kind) : open).execute();
    return { items: items.sort(byCityAndName) };
  });

  serve(listPlaces, async () => {
    const items = await places(db).select('active').execute();
    return { items: items.sort(byCityAndName) };
  });

  serve(getPlace, ({ params }) =>
    places(db)
      .select('active')
      .where('id', '=', params.id)
      .executeTakeFirstOrThrow(() => notFound('store'))
  );

  serve(createPlace, ({ body }) =>
    db
      .insertInto('stores')
      .values({ ...body, address: body.address ?? '', active: body.active ?? true })
      .returning([...STORE_COLUMNS, 'active'])
      .$narrowType<{ kind: StoreKind }>()
      .executeTakeFirstOrThrow()
  );

  serve(editPlace, ({ params, body: { address, active, ...rest } }) =>
    db
      .updateTable('stores')
      .set((row) => ({
        ...rest,
        address: address === null ? '' : address,
        active: active ?? row.ref('active'),
      }))
      .where('id', '=', params.id)
      .where('kind', '<>', 'warehouse')
      .returning([...STORE_COLUMNS, 'active'])
      .$narrowType<{ kind: StoreKind }>()
      .executeTakeFirstOrThrow(() => notFound('store'))
  );
};
