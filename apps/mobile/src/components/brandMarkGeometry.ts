/** The countdown ring around a play triangle, in a 100-unit square centred on the origin. */
export const BRAND_MARK = {
  ringRadius: 31,
  ringWidth: 9,
  arcPath: 'M0 -31A31 31 0 1 1 -31 0',
  trianglePath: 'M-6.5 -11L12 0L-6.5 11Z',
  triangleRounding: 5,
};
