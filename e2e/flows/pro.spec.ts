import {
  dragStep,
  draftWorkout,
  expectStepOrder,
  getField,
  getStepHandle,
  getSteps,
  scrollToLastStep,
  selectFirstExercises,
  setBillingMode,
  setSubscribed,
} from '../support/pro';
import { expect, test } from '../support/test';

const EXERCISE_IDS = ['glute_bridge', 'push_up', 'jumping_jack'];

test('a free user meets the Paywall at My workouts and at a star, and no record is created', async ({
  app,
  page,
}) => {
  await app.open({ history: 'noSessions' });
  await app.pressButton('My workouts');
  await expect(app.getButton('Buy Pro')).toBeVisible();
  await app.pressButton('Close');

  await app.pressButton('Exercise library');
  await page
    .getByRole('button', { name: /to favourites$/ })
    .first()
    .click();
  await expect(app.getButton('Buy Pro')).toBeVisible();
  await app.pressButton('Close');

  await setSubscribed(app, true);
  await app.getControl('checkbox', 'Favourites').click();
  await expect(app.getHeading('No exercises found')).toBeVisible();
  await app.pressButton('Back');
  await expect(page.getByText(app.t('myWorkouts.empty'))).toBeVisible();
});

test('a purchase continues with the star that opened the Paywall, and a double tap buys once', async ({
  app,
  page,
}) => {
  await app.open({ history: 'noSessions' });
  await app.pressButton('Exercise library');
  await page
    .getByRole('button', { name: /to favourites$/ })
    .first()
    .click();
  await expect(app.getButton('Buy Pro')).toBeVisible();
  await setBillingMode(app, 'delay');
  await app.getButton('Buy Pro').dblclick();
  await app.pressButton('Continue');

  await expect(page.getByRole('button', { name: /from favourites$/ })).toHaveCount(1);
  expect(await page.evaluate(() => devControls.billing.getPurchaseCount())).toBe(1);
});

test('a workout plays in the order of a drag, and is gone once deleted', async ({ app, page }) => {
  const expectedOrder = ['jumping_jack', 'glute_bridge', 'push_up'];
  await app.open({ history: 'noSessions', isPro: true });
  await draftWorkout(app, 'Morning core', EXERCISE_IDS);
  await dragStep(app, getStepHandle(app, 'jumping_jack'), getStepHandle(app, 'glute_bridge'));
  await expectStepOrder(app, expectedOrder);
  await app.pressButton('Save');

  await app.pressButton('Play Morning core');
  for (const exerciseId of expectedOrder) {
    await app.skipUntilPhase('work');
    await expect(page.getByTestId('exercise-name')).toHaveText(app.getExerciseName(exerciseId));
    await app.advanceSeconds(2);
    await app.pressButton('Skip');
  }
  await app.pressButton('Done');

  await app.pressButton('Morning core');
  await app.pressButton('Delete workout');
  await app.pressButton('Delete');
  await expect(page.getByText(app.t('myWorkouts.empty'))).toBeVisible();
  await expect(app.getButton('Morning core')).toBeHidden();
});

test('a swipe removes a step and Undo returns it to its index', async ({ app }) => {
  await app.open({ history: 'noSessions', isPro: true });
  await draftWorkout(app, 'Morning core', EXERCISE_IDS);
  await app.swipeLeft(getSteps(app).nth(1));
  await expectStepOrder(app, ['glute_bridge', 'jumping_jack']);
  await app.pressButton('Undo');
  await expectStepOrder(app, EXERCISE_IDS);
});

test('a work time of 200 seconds shows the range, and a valid one reaches the Train tab', async ({
  app,
  page,
}) => {
  await app.open({ history: 'noSessions', isPro: true });
  await app.openTab('settings');
  await app.pressButton('Work and rest');
  await getField(app, 'Work').fill('200');
  await app.pressButton('Save');
  await expect(page.getByRole('alert')).toHaveText('10–180 seconds');

  await getField(app, 'Work').fill('５０');
  await app.pressButton('Save');
  await app.openTab('train');
  await expect(page.getByText('50 s work, 15 s rest')).toHaveCount(2);
});

test('a workout survives a lapse and a relaunch, and plays after a renewal', async ({
  app,
  page,
}) => {
  await app.open({ history: 'noSessions', isPro: true });
  await draftWorkout(app, 'Morning core', ['push_up']);
  await app.pressButton('Save');
  await expect(app.getButton('Play Morning core')).toBeVisible();
  await setSubscribed(app, false);
  await app.relaunch();

  await app.pressButton('Unlock Morning core with Pro');
  await app.pressButton('Buy Pro');
  await app.pressButton('Continue');
  await expect(page.getByTestId('exercise-name')).toContainText('Push-up');
});

test('the last of 50 steps can be dragged', async ({ app, page }) => {
  await app.open({ history: 'noSessions', isPro: true });
  await app.pressButton('Create a workout');
  await app.pressButton('Add exercise');
  const names = await selectFirstExercises(app, 50);
  await app.pressButton('Add 50 exercises');
  await scrollToLastStep(app, names[49]);

  const getHandle = (index: number) => app.getButton(`Edit or move ${names[index]}`);
  await dragStep(app, getHandle(49), getHandle(47));
  await expect(getSteps(app)).toContainText([names[46], names[49], names[47], names[48]]);
  await expect(page.getByText('A workout holds up to 50 exercises.')).toBeVisible();
});
