/** Path coordinates are integers, which are faster to format and parse than decimals. */
export const PATH_UNITS_PER_CM = 20;
/** A valid path that draws nothing. */
export const EMPTY_PATH = 'M0 0';

/** Converts view space (cm, y up) to SVG coordinates (y down), with a trailing separator. */
export function formatPoint(x: number, y: number): string {
  return Math.round(x * PATH_UNITS_PER_CM) + ' ' + Math.round(-y * PATH_UNITS_PER_CM) + ' ';
}
