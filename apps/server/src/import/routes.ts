import { exportCatalogue, importCatalogue } from '@kids-store/core/back-office/import';
import type { Routes } from '../http/serve';
import { exportCsv } from './exportCsv';
import { importFile } from './importFile';
import { LIMITS } from './limits';

const fileRoutes: Routes = (serve, shop, app) => {
  // Files are told apart by their content, whatever type they are sent as.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_, bytes, done) => done(null, bytes));

  serve(
    importCatalogue,
    ({
      query,
      reply: {
        request: { body },
      },
    }) => importFile(shop, Buffer.isBuffer(body) ? body : Buffer.of(), query),
    { bodyLimit: LIMITS.fileBytes }
  );

  serve(exportCatalogue, async ({ reply }) => {
    const csv = await exportCsv(shop.db);
    reply
      .type('text/csv; charset=utf-8')
      .header('content-disposition', 'attachment; filename="catalogue.csv"');
    return csv;
  });
};

export const importRoutes: Routes[] = [fileRoutes];
