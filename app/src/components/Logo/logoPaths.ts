import { colors } from '../../global/theme';

export const LOGO_VIEW_BOX = '0 0 100 100';

interface LogoPath {
  d: string;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
  strokeDasharray?: string;
}

/** A ruble coin above a pocket. `npm run assets` renders the icons and the splash from these. */
export const LOGO_PATHS: readonly LogoPath[] = [
  { d: 'M50 4a27 27 0 1 0 0 54a27 27 0 1 0 0-54Z', fill: colors.accent },
  {
    d: 'M45.5 45V17.5H53a7.5 7.5 0 0 1 0 15H40.5M40.5 39.5H53',
    fill: 'none',
    stroke: colors.primary,
    strokeWidth: 4,
  },
  {
    d: 'M8 50a6 6 0 0 1 6-6h2.6a5 5 0 0 1 4.4 2.7a33 33 0 0 0 58 0a5 5 0 0 1 4.4-2.7H86a6 6 0 0 1 6 6v16a30 30 0 0 1-30 30H38A30 30 0 0 1 8 66Z',
    fill: colors.onPrimary,
  },
  {
    d: 'M16 64v2a22 22 0 0 0 22 22h24a22 22 0 0 0 22-22v-2',
    fill: 'none',
    stroke: colors.primary,
    strokeWidth: 2.2,
    strokeDasharray: '4.3 4.98',
  },
];
