import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import { ANIMATIONS } from './animations';
import { createImageSvg, IMAGES } from './images';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../app/assets');
const ANIMATION_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'animations');

mkdirSync(ANIMATION_DIRECTORY, { recursive: true });

for (const [name, options] of Object.entries(IMAGES)) {
  const renderer = new Resvg(createImageSvg(options), { font: { loadSystemFonts: false } });
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.png`), renderer.render().asPng());
}

for (const [name, animation] of Object.entries(ANIMATIONS)) {
  writeFileSync(path.join(ANIMATION_DIRECTORY, `${name}.json`), `${JSON.stringify(animation)}\n`);
}
