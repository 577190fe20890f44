// Renders the Fluent Emoji that the demo's tables name into apps/server/assets/emoji/.
// Install @iconify-json/fluent-emoji (99 MB) anywhere outside the project, then run:
//   npx tsx scripts/demo-art/render-emoji.ts PATH/TO/fluent-emoji/icons.json
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import sharp from 'sharp';
import { emojiFile, type EmojiSize } from '../../apps/server/src/demo/art/pictures';
import { coverOf } from '../../apps/server/src/demo/looks';
import { CATEGORIES, LEAVES } from '../../apps/server/src/demo/tree';

const PIXELS = { small: 224, large: 560 };

const [iconsFile] = process.argv.slice(2);
if (!iconsFile) throw new Error('Give the path of icons.json');
const { icons }: { icons: Record<string, { body: string }> } = JSON.parse(
  readFileSync(iconsFile, 'utf8')
);

const image = (type: string, bytes: Buffer, more = '') =>
  `<image width="100" height="100" ${more}href="data:image/${type};base64,${bytes.toString('base64')}"/>`;

/** sharp's SVG reader cannot decode WebP, and a JPEG with a mask is much smaller than a PNG. */
async function render(name: string, size: EmojiSize): Promise<void> {
  const file = emojiFile(name, size);
  if (existsSync(file)) return;
  const icon = icons[name];
  if (!icon) throw new Error(`There is no emoji named ${name}`);
  const side = PIXELS[size];
  const vector = `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}" viewBox="0 0 32 32">${icon.body}</svg>`;
  const bitmap = await sharp(Buffer.from(vector)).png().toBuffer();
  const colour = await sharp(bitmap)
    .flatten({ background: '#d8d0d4' })
    .jpeg({ quality: 78, mozjpeg: true })
    .toBuffer();
  const mask = await sharp(bitmap).extractChannel('alpha').png({ compressionLevel: 9 }).toBuffer();
  const id = `${name}-${size}`;
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(
    file,
    `<svg xmlns="http://www.w3.org/2000/svg" width="100" height="100"><mask id="${id}">${image('png', mask)}</mask>${image('jpeg', colour, `mask="url(#${id})" `)}</svg>`
  );
}

for (const { emoji, shape } of CATEGORIES.map(coverOf))
  await render(emoji, shape ? 'small' : 'large');
for (const leaf of LEAVES) {
  for (const emoji of Object.keys(leaf.models)) {
    await render(emoji, 'small');
    if (!leaf.shape) await render(emoji, 'large');
  }
}
