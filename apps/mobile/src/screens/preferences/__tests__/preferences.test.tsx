import { screen } from '@testing-library/react-native';
import { EXERCISES } from '@/catalog';
import { getExcludedIds, insertExclusion } from '@/data/local/excludedExercises';
import { getControl, mountApp, pressButton, pressControl, renderApp } from '@testing/renderApp';
import { createTestContext } from '@testing/testContext';

async function renderWithExclusions(isExcluded, profile?) {
  const context = await createTestContext({ profile });
  for (const { id } of EXERCISES.filter(isExcluded)) insertExclusion(context.database, id, 0);
  await mountApp(context);
  return context;
}

const isStanding = ({ posture }) => posture === 'standing';

describe('workout preferences', () => {
  it('show how many exercises remain', async () => {
    await renderApp();
    await pressButton('Preferences');
    await pressControl('switch', 'Standing only');
    const expectedCount = EXERCISES.filter(isStanding).filter(
      ({ level }) => level !== 'advanced',
    ).length;
    expect(screen.getByLabelText(`Beginner: ${expectedCount} exercises`)).toBeOnTheScreen();
  });

  it('stay open when the last one is turned off from its chip', async () => {
    await renderApp({ profile: { preferences: ['excludeJumping'] } });
    await pressButton('No jumping');
    await pressControl('switch', 'No jumping');
    expect(getControl('switch', 'No jumping')).not.toBeChecked();
    expect(screen.queryByRole('button', { name: 'No jumping' })).toBeNull();
  });

  it('explain a refused change', async () => {
    await renderWithExclusions(isStanding);
    await pressButton('Preferences');
    await pressControl('switch', 'Standing only');
    expect(getControl('switch', 'Standing only')).not.toBeChecked();
    expect(screen.getByText(/That would leave too few exercises/)).toBeOnTheScreen();
  });

  it('name the level that Play could not start', async () => {
    await renderWithExclusions(isStanding, { preferences: ['excludeFloor'] });
    await pressButton('Play Advanced');
    expect(screen.getByText(/Too few exercises remain for an Advanced/)).toBeOnTheScreen();
  });
});

describe('the list of excluded exercises', () => {
  it('removes an exclusion', async () => {
    await renderWithExclusions(({ id }) => id === 'bear_crawl');
    await pressButton('1 exercise left out');
    await pressButton('Bring back Bear crawl');
    expect(screen.getByText('Nothing is left out')).toBeOnTheScreen();
  });

  it('leads to the switch on the detail page', async () => {
    const { database } = await renderWithExclusions(({ id }) => id === 'bear_crawl');
    await pressButton('1 exercise left out');
    await pressButton('Bear crawl');
    await pressControl('switch', 'Leave out of my workouts');
    expect(getExcludedIds(database).size).toBe(0);
  });
});
