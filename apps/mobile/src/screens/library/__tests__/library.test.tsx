import { screen } from '@testing-library/react-native';
import { EXERCISES } from '@/catalog';
import { getExerciseText } from '@/i18n/i18n';
import { pressButton, pressControl, renderApp, typeText } from '@testing/renderApp';

const SEARCH_LABEL = `Search ${EXERCISES.length} exercises`;

async function openLibrary() {
  const context = await renderApp();
  await pressButton('Exercise library');
  return context;
}

async function openBirdDog() {
  const context = await openLibrary();
  await typeText(SEARCH_LABEL, 'birddog');
  await pressButton('Bird dog');
  return context;
}

describe('Exercise library', () => {
  it('draws only the first screen of rows', async () => {
    await openLibrary();
    expect(screen.getAllByRole('button', { name: / · / }).length).toBeLessThan(20);
  });

  it('counts the results of a pattern filter', async () => {
    await openLibrary();
    await pressControl('radio', 'Crawl');
    const expectedCount = EXERCISES.filter(({ pattern }) => pattern === 'crawl').length;
    expect(screen.getByText(`${expectedCount} exercises`)).toBeOnTheScreen();
  });

  it('clears a search without results', async () => {
    await openLibrary();
    await typeText(SEARCH_LABEL, 'xyzzy');
    await pressButton('Clear filters');
    expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('');
  });

  it('describes an exercise', async () => {
    await openBirdDog();
    expect(screen.getByText(getExerciseText('bird_dog').description)).toBeOnTheScreen();
  });

  it('plays the cue of an exercise', async () => {
    const { clipPlayer } = await openBirdDog();
    await pressButton('Play the cue');
    expect(clipPlayer.getPlayedKeys()).toEqual(['cue_bird_dog']);
  });
});
