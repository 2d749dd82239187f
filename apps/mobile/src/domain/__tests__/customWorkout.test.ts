import { workoutFormSchema } from '../customWorkout';

const STEP = { exerciseId: 'push_up', workSec: 30, restSec: 15 };

function parseWorkout(changes: object) {
  return workoutFormSchema.safeParse({ name: 'Core', rounds: 1, steps: [STEP], ...changes });
}

describe('custom workout limits', () => {
  it('normalises the whitespace of the name', () => {
    expect(parseWorkout({ name: '  Morning \n core ' }).data?.name).toBe('Morning core');
  });

  it.each([
    ['a name of 40 emoji', { name: '💪'.repeat(40) }],
    ['10 rounds', { rounds: 10 }],
    ['50 steps', { steps: Array(50).fill(STEP) }],
  ])('accepts %s', (_description, changes) => {
    expect(parseWorkout(changes).success).toBe(true);
  });

  it.each([
    ['a blank name', { name: ' \u200B ' }],
    ['a name of 41 characters', { name: 'a'.repeat(41) }],
    ['0 rounds', { rounds: 0 }],
    ['11 rounds', { rounds: 11 }],
    ['no steps', { steps: [] }],
    ['51 steps', { steps: Array(51).fill(STEP) }],
    ['a work time of 200 seconds', { steps: [{ ...STEP, workSec: 200 }] }],
  ])('rejects %s', (_description, changes) => {
    expect(parseWorkout(changes).success).toBe(false);
  });
});
