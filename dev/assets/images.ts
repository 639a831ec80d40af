import { LOGO_PATHS, LOGO_VIEW_BOX } from '../../app/src/components/Logo/logoPaths';
import { colors } from '../../app/src/global/theme';

interface ImageOptions {
  sizePx: number;
  /** The width of the logo, in percent of the image. */
  logoPercent: number;
  /** The corner radius of the background, in percent. Without it, the image is transparent. */
  backgroundRadius?: number;
}

export const IMAGES: Record<string, ImageOptions> = {
  icon: { sizePx: 1024, logoPercent: 64, backgroundRadius: 0 },
  // Android masks an adaptive icon; only the central circle of 61% is always visible.
  'adaptive-icon': { sizePx: 1024, logoPercent: 44 },
  'splash-icon': { sizePx: 1024, logoPercent: 62 },
  favicon: { sizePx: 48, logoPercent: 76, backgroundRadius: 22 },
};

export function createImageSvg({ sizePx, logoPercent, backgroundRadius }: ImageOptions): string {
  const offset = (100 - logoPercent) / 2;
  const paths = LOGO_PATHS.map(
    ({ d, fill, stroke = 'none', strokeWidth = 0, strokeDasharray = 'none' }) =>
      `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"
        stroke-dasharray="${strokeDasharray}"/>`,
  );
  const background = `<rect width="100" height="100" rx="${backgroundRadius}" fill="${colors.primary}"/>`;
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 100 100">
      ${backgroundRadius === undefined ? '' : background}
      <svg x="${offset}" y="${offset}" width="${logoPercent}" height="${logoPercent}"
        viewBox="${LOGO_VIEW_BOX}" stroke-linecap="round" stroke-linejoin="round">
        ${paths.join('')}
      </svg>
    </svg>`;
}
