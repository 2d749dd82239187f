import { createContext } from 'react';

const MAX_TEXT_SCALE = 2;

/** The width, in text-sized points, that a row needs to keep long German and Russian words whole. */
const MIN_LAYOUT_WIDTH = 190;

/** Text follows the system's size up to 200%, or to about 170% on a 320-point screen. */
export function getMaxTextScale(windowWidth: number): number {
  return Math.min(MAX_TEXT_SCALE, Math.max(1, windowWidth / MIN_LAYOUT_WIDTH));
}

export const MaxTextScaleContext = createContext(MAX_TEXT_SCALE);
