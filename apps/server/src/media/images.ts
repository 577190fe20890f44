import { MAX_IMAGE_MEGAPIXELS } from '@kids-store/core/back-office/catalogue';
import { createHash } from 'node:crypto';
import type { Db } from '../db/database';
import { badInput } from '../errors';

/** The widest picture that is served, when no width is asked for. */
const FULL_WIDTH = 2048;
const TALLEST = 4 * FULL_WIDTH;
const MAX_PIXELS = MAX_IMAGE_MEGAPIXELS * 1e6;

const RASTER_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif', 'tiff'];

/** libvips takes tens of megabytes, so a process loads it only once it handles a picture. */
async function loadSharp() {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  return sharp;
}
let loading: ReturnType<typeof loadSharp> | undefined;

async function open(bytes: Uint8Array) {
  const sharp = await (loading ??= loadSharp());
  return sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });
}

async function checkedType(bytes: Uint8Array): Promise<string> {
  const refuse = (
    problem = 'Must be a whole JPEG, PNG, WebP, GIF, AVIF or TIFF picture'
  ): never => {
    throw badInput({ body: problem });
  };
  if (bytes.length === 0) refuse();
  const image = await open(bytes);
  const { format, width, height } = await image.metadata().catch(() => refuse());
  if (!RASTER_FORMATS.includes(format)) refuse();
  if (width * height > MAX_PIXELS) refuse(`Must be at most ${MAX_IMAGE_MEGAPIXELS} megapixels`);
  // Only decoding shows that a file was cut short.
  await image
    .resize(8, 8, { fit: 'fill' })
    .raw()
    .toBuffer()
    .catch(() => refuse());
  return `image/${format}`;
}

/** Checks that `bytes` are a picture and stores it. The key is made from the content. */
export async function storeImage(db: Db, bytes: Uint8Array): Promise<string> {
  const contentType = await checkedType(bytes);
  const key = createHash('sha256').update(bytes).digest('hex').slice(0, 32);
  await db
    .insertInto('media')
    .values({ key, contentType, bytes })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return key;
}

/** The stored picture as WebP, never enlarged and without its metadata. */
export async function renderImage(db: Db, key: string, width = FULL_WIDTH) {
  const row = await db
    .selectFrom('media')
    .select('bytes')
    .where('key', '=', key)
    .executeTakeFirst();
  if (!row) return undefined;
  const image = await open(row.bytes);
  return image
    .resize(width, TALLEST, { fit: 'inside', withoutEnlargement: true })
    .webp({ quality: 82 })
    .toBuffer();
}
