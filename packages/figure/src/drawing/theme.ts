import { lerp } from '../math/scalar';
import type { Material, Shape } from './shape';

/** Colours as #RRGGBB. A material without `far` is never shaded. */
export type Theme = Record<Material, { near: string; far?: string }>;

export const LIGHT_THEME: Theme = {
  floor: { near: '#E8E6E2' },
  skin: { near: '#E6AE88', far: '#C2835C' },
  skinEdge: { near: '#C68A63', far: '#AE714C' },
  top: { near: '#E2542C' },
  leggings: { near: '#1B1A18', far: '#57544F' },
  shoe: { near: '#E2542C', far: '#B8401D' },
  sole: { near: '#1B1A18', far: '#57544F' },
  hair: { near: '#33211A' },
};

/** Light leggings and brown hair, because near-black is invisible on a dark card. */
export const DARK_THEME: Theme = {
  ...LIGHT_THEME,
  floor: { near: '#38352F' },
  skin: { near: '#E6AE88', far: '#B87C57' },
  skinEdge: { near: '#C0845E', far: '#A06845' },
  leggings: { near: '#DEDAD3', far: '#8C8880' },
  sole: { near: '#F4F2EF', far: '#B0ACA4' },
  hair: { near: '#85523A' },
};

const HEX_RADIX = 16;
const CHANNEL_DIGIT_COUNT = 2;
const CHANNEL_START_INDICES = [1, 3, 5];

function parseChannel(color: string, startIndex: number): number {
  return parseInt(color.slice(startIndex, startIndex + CHANNEL_DIGIT_COUNT), HEX_RADIX);
}

function mixColors(from: string, to: string, fraction: number): string {
  const channels = CHANNEL_START_INDICES.map(startIndex => {
    const value = lerp(parseChannel(from, startIndex), parseChannel(to, startIndex), fraction);
    return Math.round(value).toString(HEX_RADIX).padStart(CHANNEL_DIGIT_COUNT, '0');
  });
  return '#' + channels.join('');
}

export function getFill(theme: Theme, { material, shade }: Shape): string {
  const { near, far } = theme[material];
  if (shade === 0 || !far) return near;
  return shade === 1 ? far : mixColors(near, far, shade);
}
