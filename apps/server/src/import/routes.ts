import { exportCatalogue, importCatalogue } from '@kids-store/core/back-office/import';
import { sentFile, takeFiles } from '../http/bodies';
import type { Routes } from '../http/serve';
import { exportCsv } from './exportCsv';
import { importFile } from './importFile';
import { LIMITS } from './limits';

const fileRoutes: Routes = (serve, shop, app) => {
  takeFiles(app);
  serve(importCatalogue, ({ query, reply }) => importFile(shop, sentFile(reply), query), {
    bodyLimit: LIMITS.fileBytes,
  });

  serve(exportCatalogue, async ({ reply }) => {
    const csv = await exportCsv(shop.db);
    reply
      .type('text/csv; charset=utf-8')
      .header('content-disposition', 'attachment; filename="catalogue.csv"');
    return csv;
  });
};

export const importRoutes: Routes[] = [fileRoutes];
