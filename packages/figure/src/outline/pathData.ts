/** Path coordinates are integers, which are faster to format and parse than decimals. */
export const PATH_UNITS_PER_CM = 20;
/** A valid path that draws nothing. */
export const EMPTY_PATH = 'M0 0';

/** Commands and coordinates. One join allocates far less than concatenating each of them. */
export type PathTokens = (string | number)[];

/** Converts view space (cm, y up) to SVG coordinates (y down). */
export function appendPoint(tokens: PathTokens, x: number, y: number): void {
  tokens.push(Math.round(x * PATH_UNITS_PER_CM), Math.round(-y * PATH_UNITS_PER_CM));
}

export function formatClosedPath(tokens: PathTokens): string {
  return tokens.join(' ') + 'Z';
}
