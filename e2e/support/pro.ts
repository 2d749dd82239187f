import { expect, type Locator } from '@playwright/test';
import type { FakeBillingMode } from '../../apps/mobile/dev/billing.fake';
import type { AppDriver } from './AppDriver';

const DRAG_HOLD_MS = 1000;
const DRAG_STEP_COUNT = 20;
const DRAG_STEP_DELAY_MS = 30;

export async function setBillingMode({ page }: AppDriver, mode: FakeBillingMode) {
  await page.evaluate(value => devControls.billing.setMode(value), mode);
}

export async function setSubscribed({ page }: AppDriver, isSubscribed: boolean) {
  await page.evaluate(value => devControls.billing.setSubscribed(value), isSubscribed);
}

export function getField({ page }: AppDriver, label: string): Locator {
  return page.getByRole('textbox', { name: label, exact: true });
}

export function getSteps({ page }: AppDriver): Locator {
  return page.getByTestId('workout-step');
}

export async function expectStepOrder(app: AppDriver, exerciseIds: string[]) {
  await expect(getSteps(app)).toHaveCount(exerciseIds.length);
  await expect(getSteps(app)).toContainText(exerciseIds.map(id => app.getExerciseName(id)));
}

/** Searches the open picker for each exercise and selects it. */
export async function selectExercises(app: AppDriver, exerciseIds: string[]) {
  for (const exerciseId of exerciseIds) {
    const name = app.getExerciseName(exerciseId);
    await app.page.getByRole('dialog').getByRole('textbox').fill(name);
    await app.getControl('checkbox', name).click();
  }
}

/** Selects the first `count` exercises of the open picker and returns their names. */
export async function selectFirstExercises({ page }: AppDriver, count: number) {
  const names: string[] = [];
  const option = page.locator('[role=checkbox][aria-checked=false][aria-label*="·"]').first();
  while (names.length < count) {
    names.push(await option.locator('[dir]').first().innerText());
    await option.click();
  }
  return names;
}

/** The list is virtualised, so each scroll renders only a few more steps. */
export async function scrollToLastStep(app: AppDriver, lastName: string) {
  await expect(async () => {
    await app.scrollToTop(getSteps(app).last());
    await expect(getSteps(app).last()).toContainText(lastName, { timeout: 200 });
  }).toPass({ intervals: [100] });
  await app.scrollToTop(getSteps(app).last());
}

/** Opens the editor from the Train tab and fills it, without saving. */
export async function draftWorkout(app: AppDriver, name: string, exerciseIds: string[]) {
  await app.pressButton(app.t('myWorkouts.create'));
  await getField(app, app.t('editor.name')).fill(name);
  await app.pressButton(app.t('editor.addExercise'));
  await selectExercises(app, exerciseIds);
  await app.pressButton(app.t('editor.addSelected', { count: exerciseIds.length }));
}

export function getStepHandle(app: AppDriver, exerciseId: string): Locator {
  return app.getButton(app.t('editor.editStep', { name: app.getExerciseName(exerciseId) }));
}

/** Holds the handle of one step with the mouse and drops it on another step. */
export async function dragStep({ page }: AppDriver, handle: Locator, targetHandle: Locator) {
  await handle.hover();
  const source = await handle.boundingBox();
  const target = await targetHandle.boundingBox();
  if (!source || !target) throw new Error(`Cannot drag ${handle}: a handle is not visible`);

  // With selected text, Chromium starts its own drag and cancels the pointer.
  await page.evaluate(() => getSelection()?.removeAllRanges());
  await page.mouse.down();
  await page.waitForTimeout(DRAG_HOLD_MS);
  for (let stepIndex = 1; stepIndex <= DRAG_STEP_COUNT; stepIndex++) {
    const offsetY = ((target.y - source.y) * stepIndex) / DRAG_STEP_COUNT;
    await page.mouse.move(source.x + source.width / 2, source.y + source.height / 2 + offsetY);
    await page.waitForTimeout(DRAG_STEP_DELAY_MS);
  }
  await page.mouse.up();
}
