import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { ROOT_DIRECTORY, runScript } from '../scripts/processes';
import { ANIMATIONS } from './animations';
import { createImageSvg, IMAGES } from './images';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'app/assets');
const ANIMATION_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'animations');

runScript(async () => {
  await mkdir(ANIMATION_DIRECTORY, { recursive: true });
  for (const [name, options] of Object.entries(IMAGES)) {
    const svg = Buffer.from(createImageSvg(options));
    await sharp(svg)
      .png({ compressionLevel: 9 })
      .toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
  }
  for (const [name, animation] of Object.entries(ANIMATIONS)) {
    await writeFile(path.join(ANIMATION_DIRECTORY, `${name}.json`), JSON.stringify(animation));
  }
  return 0;
});
