import { timingInputSchema } from '../timingInput';

const parseWork = (workSec: string) =>
  timingInputSchema.safeParse({ workSec, restSec: '15' }).data?.workSec;
const parseRest = (restSec: string) =>
  timingInputSchema.safeParse({ workSec: '30', restSec }).data?.restSec;

describe('typed timings', () => {
  it.each([
    [' 45 ', 45],
    ['４５', 45],
    ['\u3000４5', 45],
    ['045', 45],
    ['10', 10],
    ['180', 180],
  ])('reads the work time %j as %i', (text, expectedSec) => {
    expect(parseWork(text)).toBe(expectedSec);
  });

  it.each(['', ' ', '4.5', '45.5', '45,5', '9', '181', '200', '-45', '1e2', '0x20', '4 5', 'abc'])(
    'rejects the work time %j',
    text => {
      expect(parseWork(text)).toBeUndefined();
    },
  );

  it.each([0, 120])('accepts a rest of %i seconds', restSec => {
    expect(parseRest(String(restSec))).toBe(restSec);
  });

  it.each(['', '121', '-1'])('rejects the rest time %j', text => {
    expect(parseRest(text)).toBeUndefined();
  });
});
