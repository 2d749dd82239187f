import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { App } from '@/root/App';
import {
  advanceWorkoutSeconds,
  createTestContext,
  type TestContext,
  type TestContextOptions,
} from './testContext';

/** Lets pending promises, queries and animations finish. */
export async function flushUpdates() {
  await act(() => jest.advanceTimersByTimeAsync(50));
}

export async function mountApp(context: TestContext) {
  await render(<App services={context} />);
  await flushUpdates();
}

/** Renders the whole app on fakes and a fake clock, and returns them. */
export async function renderApp(options?: TestContextOptions): Promise<TestContext> {
  const context = await createTestContext(options);
  await mountApp(context);
  return context;
}

/** Matches `name` alone, or followed by a comma and details. The last match is the topmost. */
export function getControl(role: string, name: string) {
  const escapedName = name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  return screen.getAllByRole(role, { name: new RegExp(`^${escapedName}(,|$)`) }).slice(-1)[0];
}

export async function pressControl(role: string, name: string) {
  await fireEvent.press(getControl(role, name));
  await flushUpdates();
}

export function pressButton(name: string) {
  return pressControl('button', name);
}

export async function typeText(label: string, text: string) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

export async function playSeconds(context: TestContext, seconds: number) {
  await act(() => advanceWorkoutSeconds(context, seconds, 500));
  await flushUpdates();
}

/** Calls every listener that has subscribed to the mocked `AppState` in this test. */
export async function emitAppState(status: AppStateStatus) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(() => calls.forEach(([, listener]) => listener(status)));
  await flushUpdates();
}
