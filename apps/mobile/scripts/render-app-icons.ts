/** Draws the app icon, adaptive icon, notification icon and splash image into assets/. */
import { writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import { BRAND_MARK } from '@/components/brandMarkGeometry';

const TILE_COLOR = '#26241F';
const ACCENT_COLOR = '#E2542C';

type IconSpec = {
  fileName: string;
  sizePx: number;
  /** Side of the view box. A larger one leaves more margin around the mark. */
  viewSize: number;
  ringColor: string;
  /** Omitted for a transparent background. */
  tileRadius?: number;
};

const ICONS: IconSpec[] = [
  { fileName: 'icon.png', sizePx: 1024, viewSize: 100, ringColor: ACCENT_COLOR, tileRadius: 0 },
  { fileName: 'adaptive-icon.png', sizePx: 1024, viewSize: 150, ringColor: ACCENT_COLOR },
  { fileName: 'notification-icon.png', sizePx: 96, viewSize: 78, ringColor: 'white' },
  {
    fileName: 'splash-icon.png',
    sizePx: 1024,
    viewSize: 100,
    ringColor: ACCENT_COLOR,
    tileRadius: 50,
  },
];

function createSvg({ sizePx, viewSize, ringColor, tileRadius }: IconSpec): string {
  const { ringRadius, ringWidth, arcPath, trianglePath, triangleRounding } = BRAND_MARK;
  const origin = -viewSize / 2;
  const tile =
    tileRadius === undefined
      ? ''
      : `<rect x="-50" y="-50" width="100" height="100" rx="${tileRadius}" fill="${TILE_COLOR}"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="${origin} ${origin} ${viewSize} ${viewSize}">
    ${tile}
    <g fill="none" stroke="${ringColor}" stroke-width="${ringWidth}" stroke-linecap="round">
      <circle r="${ringRadius}" stroke-opacity="0.25"/>
      <path d="${arcPath}"/>
    </g>
    <path d="${trianglePath}" fill="white" stroke="white" stroke-width="${triangleRounding}" stroke-linejoin="round"/>
  </svg>`;
}

for (const icon of ICONS) {
  writeFileSync(
    resolve(__dirname, '../assets', icon.fileName),
    new Resvg(createSvg(icon)).render().asPng(),
  );
}
