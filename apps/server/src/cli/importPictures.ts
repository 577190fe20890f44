import { editProduct, findVariants, uploadImage } from '@kids-store/core/back-office/catalogue';
import { readdir, readFile } from 'node:fs/promises';
import { basename, join, parse } from 'node:path';
import { ShopError } from '../errors';
import { noteLines } from './importSummary';
import { progressLine } from './progress';
import type { Remote } from './remote';

const natural = new Intl.Collator('en', { numeric: true }).compare;

/** The pictures in a folder, `A.jpg` before `A_2.jpg` before `A_10.jpg`. */
export async function picturesIn(folder: string): Promise<string[]> {
  return (await readdir(folder))
    .filter((name) => /^[^.].*\.(jpe?g|png|webp|avif|gif)$/i.test(name))
    .sort((a, b) => natural(parse(a).name, parse(b).name))
    .map((name) => join(folder, name));
}

/** A file's whole name is tried as a SKU first, since a SKU may itself end in a number. */
async function productIdOf(shop: Remote, file: string) {
  const name = parse(file).name.normalize();
  for (const sku of new Set([name, name.replace(/(?<=.)([_-]\d+| \(\d+\))$/, '')])) {
    const [variant] = (await shop.call(findVariants, { query: { sku } })).items;
    if (variant) return variant.productId;
  }
}

export async function attachPictures(shop: Remote, files: string[]): Promise<void> {
  const keysByProduct = new Map<string, Set<string>>();
  const passedOver: string[] = [];
  const progress = progressLine();

  for (const [done, file] of files.entries()) {
    progress.show('Uploading pictures', done + 1, files.length);
    try {
      const productId = await productIdOf(shop, file);
      if (!productId) {
        passedOver.push(`${basename(file)}: no variant has this SKU`);
        continue;
      }
      const { key } = await shop.call(uploadImage, { body: await readFile(file) });
      keysByProduct.set(productId, (keysByProduct.get(productId) ?? new Set<string>()).add(key));
    } catch (error) {
      if (!(error instanceof ShopError && [400, 413, 415].includes(error.status))) throw error;
      passedOver.push(`${basename(file)}: ${error.message}`);
    }
  }
  progress.end();

  for (const [id, keys] of keysByProduct) {
    await shop.call(editProduct, { params: { id }, body: { imageKeys: [...keys] } });
  }
  const notes = passedOver.map((message) => ({ row: 0, message }));
  console.log(
    [
      `Products given pictures: ${keysByProduct.size}`,
      ...noteLines('Pictures passed over', notes),
    ].join('\n')
  );
}
