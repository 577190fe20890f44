import { getImage } from '@kids-store/core';
import { MAX_IMAGE_MB, uploadImage } from '@kids-store/core/back-office/catalogue';
import { LRUCache } from 'lru-cache';
import { notFound } from '../errors';
import { sentFile, takeFiles } from '../http/bodies';
import type { Routes } from '../http/serve';
import { renderImage, storeImage } from './images';

const MB = 2 ** 20;
const CACHE_BYTES = 24 * MB;

const imageRoutes: Routes = (serve, { db }, app) => {
  // Requests for a picture that is being made wait for that one job.
  const rendered = new LRUCache<string, Buffer, { key: string; width?: number }>({
    maxSize: CACHE_BYTES,
    sizeCalculation: (bytes) => bytes.length,
    ignoreFetchAbort: true,
    fetchMethod: (_name, _stale, { context }) => renderImage(db, context.key, context.width),
  });

  serve(getImage, async ({ params: { key }, query: { w }, reply }) => {
    const bytes = await rendered.fetch(`${w}/${key}`, { context: { key, width: w } });
    if (!bytes) throw notFound('picture');
    reply.type('image/webp').header('cache-control', 'public, max-age=31536000, immutable');
    return bytes;
  });

  takeFiles(app);
  serve(uploadImage, async ({ reply }) => ({ key: await storeImage(db, sentFile(reply)) }), {
    bodyLimit: MAX_IMAGE_MB * MB,
  });
};

export const mediaRoutes: Routes[] = [imageRoutes];
