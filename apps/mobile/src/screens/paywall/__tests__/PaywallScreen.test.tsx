import { act, screen } from '@testing-library/react-native';
import {
  flushUpdates,
  getControl,
  mountApp,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '@testing/renderApp';
import { createTestContext, type TestContext } from '@testing/testContext';
import { Linking } from 'react-native';
import { isProActive } from '@/application/pro/entitlement';
import { getProfile } from '@/data/local/profiles';

async function openPaywall() {
  const context = await renderApp();
  await pressButton('My workouts');
  return context;
}

async function setSubscribed(context: TestContext, isSubscribed: boolean) {
  await act(async () => context.billing.setSubscribed(isSubscribed));
  await flushUpdates();
}

describe('Paywall', () => {
  it('buys the selected plan and continues to the editor', async () => {
    const context = await openPaywall();
    const purchase = jest.spyOn(context.billing, 'purchase');
    await pressControl('radio', 'Monthly');
    await pressButton('Buy Pro');
    await pressButton('Continue');
    expect(purchase.mock.calls).toEqual([['fake_pro_monthly']]);
    expect(screen.getByText('Add your first exercise')).toBeOnTheScreen();
  });

  it('discards the action when it closes without a purchase', async () => {
    const context = await openPaywall();
    await pressButton('Close');
    await setSubscribed(context, true);
    await pressButton('Exercise library');
    await pressButton('Back');
    expect(screen.queryByText('Add your first exercise')).toBeNull();
  });

  it.each([
    ['fail', 'Buy Pro', /didn't go through/],
    ['cancel', 'Buy Pro', /Purchase cancelled/],
    ['fail', 'Restore', /couldn't be restored/],
    ['succeed', 'Restore', /no active Pro subscription/],
  ] as const)('explains the mode %s after %s', async (mode, buttonLabel, expectedMessage) => {
    const context = await openPaywall();
    context.billing.setMode(mode);
    await pressButton(buttonLabel);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(isProActive(context)).toBe(false);
  });

  it('unlocks Pro when the store approves a pending purchase', async () => {
    const context = await openPaywall();
    context.billing.setMode('pend');
    await pressButton('Buy Pro');
    expect(screen.getByText(/waiting for approval/)).toBeOnTheScreen();
    await setSubscribed(context, true);
    expect(screen.getByText('You have Pro')).toBeOnTheScreen();
  });

  it('loads the plans again after the store was unavailable', async () => {
    const context = await renderApp();
    context.billing.setMode('fail');
    await pressButton('My workouts');
    context.billing.setMode('succeed');
    await pressButton('Try again');
    expect(getControl('radio', 'Yearly')).toBeChecked();
  });
});

describe('status refresh', () => {
  it('keeps Pro when the store is unreachable at launch', async () => {
    const context = await createTestContext({ profile: { isPro: true } });
    context.billing.setMode('fail');
    await mountApp(context);
    expect(getControl('button', 'Create a workout')).toBeOnTheScreen();
  });

  it('finds an existing subscription after onboarding', async () => {
    const context = await renderApp({ history: null });
    await setSubscribed(context, true);
    await pressButton('Continue');
    await pressButton('Continue');
    await pressButton('Start training');
    expect(isProActive(context)).toBe(true);
  });
});

describe('Pro settings', () => {
  it('resets the timing', async () => {
    const context = await renderApp({ profile: { isPro: true, defaultWorkSec: 60 } });
    await pressControl('tab', 'Settings');
    await pressButton('Work and rest');
    await pressButton('Reset to standard timing');
    expect(getProfile(context.database).defaultWorkSec).toBeNull();
  });

  it('shows the rest range for an empty rest field', async () => {
    await renderApp({ profile: { isPro: true } });
    await pressControl('tab', 'Settings');
    await pressButton('Work and rest');
    await typeText('Rest', '');
    await pressButton('Save');
    expect(screen.getByRole('alert')).toHaveTextContent('0–120 seconds');
  });

  it("opens the store's subscription page", async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    await renderApp({ profile: { isPro: true } });
    await pressControl('tab', 'Settings');
    await pressButton('Manage subscription');
    expect(openUrl).toHaveBeenCalledWith(expect.stringMatching(/account\/subscriptions$/));
  });
});
