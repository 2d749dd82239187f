import { act, fireEvent, screen } from '@testing-library/react-native';
import { flushUpdates, mountApp, pressButton, pressControl, typeText } from '@testing/renderApp';
import { createTestContext, type TestContext } from '@testing/testContext';
import { saveCustomWorkout } from '@/application/pro/customWorkouts';
import { EXERCISES } from '@/catalog';
import { findCustomWorkout } from '@/data/local/customWorkouts';
import * as timingPillsModule from '../components/TimingPills';

const WORKOUT_ID = 'workout-1';
const EXERCISE_IDS = ['glute_bridge', 'push_up', 'jumping_jack'];

const listExerciseIds = (count: number) => EXERCISES.slice(0, count).map(({ id }) => id);
const findWorkout = ({ database }: TestContext) => findCustomWorkout(database, WORKOUT_ID);

async function openEditor(exerciseIds = EXERCISE_IDS, rounds = 1) {
  const context = await createTestContext({ profile: { isPro: true } });
  const steps = exerciseIds.map(exerciseId => ({ exerciseId, workSec: 30, restSec: 15 }));
  saveCustomWorkout(context, { id: WORKOUT_ID, name: 'Core', rounds, steps });
  await mountApp(context);
  await pressButton('Core');
  return context;
}

async function runStepAction(index: number, actionName: string) {
  await fireEvent(screen.getAllByTestId('workout-step')[index], 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await flushUpdates();
}

describe('workout editor', () => {
  it.each([
    ['moveUp', ['glute_bridge', 'jumping_jack', 'push_up']],
    ['delete', ['glute_bridge', 'push_up']],
  ])('applies the screen reader action %s to a step', async (actionName, expectedIds) => {
    const context = await openEditor();
    await runStepAction(2, actionName);
    await pressButton('Save');
    expect(findWorkout(context)?.steps.map(step => step.exerciseId)).toEqual(expectedIds);
  });

  it('shows the round in the Player', async () => {
    await openEditor(EXERCISE_IDS, 3);
    await pressButton('Cancel');
    await pressButton('Play Core');
    expect(screen.getByText('Round 1 of 3 · Core')).toBeOnTheScreen();
  });

  it('updates the total with the rounds', async () => {
    await openEditor();
    await pressButton('Increase: Rounds');
    expect(screen.getByText('4:25 in total')).toBeOnTheScreen();
  });

  it('keeps a typed timing when the sheet closes', async () => {
    const context = await openEditor();
    await runStepAction(1, 'activate');
    await typeText('Work', ' 45 ');
    await pressButton('Close');
    await pressButton('Save');
    expect(findWorkout(context)?.steps.map(step => step.workSec)).toEqual([30, 45, 30]);
  });

  it('keeps a typed timing with a step that the sheet moves', async () => {
    const context = await openEditor();
    await runStepAction(1, 'activate');
    await typeText('Work', '45');
    await pressButton('Move down');
    await pressButton('Save');
    expect(findWorkout(context)?.steps[2]).toEqual({
      exerciseId: 'push_up',
      workSec: 45,
      restSec: 15,
    });
  });

  it('applies one timing to every step', async () => {
    const context = await openEditor();
    await runStepAction(0, 'activate');
    await typeText('Rest', '0');
    await pressControl('switch', 'Use for every exercise');
    await pressButton('Done');
    await pressButton('Save');
    expect(findWorkout(context)?.steps.map(step => step.restSec)).toEqual([0, 0, 0]);
  });

  it('refuses to save without a name or steps', async () => {
    const context = await openEditor(['push_up']);
    await typeText('Name', '  ');
    await runStepAction(0, 'delete');
    await pressButton('Save');
    expect(screen.getByText('Enter a name of 1–40 characters.')).toBeOnTheScreen();
    expect(screen.getByText('Add at least one exercise before you save.')).toBeOnTheScreen();
    expect(findWorkout(context)?.name).toBe('Core');
  });

  it('asks before discarding a new order', async () => {
    await openEditor();
    await runStepAction(0, 'moveDown');
    await pressButton('Cancel');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('leaves without asking after a step was only viewed', async () => {
    await openEditor();
    await runStepAction(0, 'activate');
    await pressButton('Done');
    await pressButton('Cancel');
    expect(screen.queryByText('Edit workout')).toBeNull();
  });

  it('keeps the form open when the save fails', async () => {
    const context = await openEditor();
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    context.sqlite.failInserts('custom_steps');
    await typeText('Name', 'Evening');
    await pressButton('Save');
    expect(screen.getByText(/That didn't work/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Evening')).toBeOnTheScreen();
  });

  it('saves after a renewal when Pro lapses during an edit', async () => {
    const context = await openEditor();
    await typeText('Name', 'Evening');
    await act(async () => context.billing.setSubscribed(false));
    await pressButton('Save');
    await pressButton('Buy Pro');
    await pressButton('Continue');
    expect(findWorkout(context)?.name).toBe('Evening');
  });

  it('lets the picker fill only the remaining steps', async () => {
    await openEditor(listExerciseIds(49));
    await pressButton('Add exercise');
    const getOptions = () => screen.getAllByRole('checkbox', { name: /·/ });
    await fireEvent.press(getOptions()[0]);
    expect(getOptions()[1]).toBeDisabled();
    await pressButton('Add 1 exercise');
    expect(screen.getByText('A workout holds up to 50 exercises.')).toBeOnTheScreen();
  });

  it('re-renders none of 50 steps for a new name or round count', async () => {
    const renderPills = jest.spyOn(timingPillsModule, 'TimingPills');
    await openEditor(listExerciseIds(50), 10);
    expect(renderPills).toHaveBeenCalled();
    renderPills.mockClear();
    await typeText('Name', 'Evening');
    await pressButton('Decrease: Rounds');
    expect(renderPills).not.toHaveBeenCalled();
  });
});
