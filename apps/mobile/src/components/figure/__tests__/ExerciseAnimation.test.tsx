import { paintFrame } from '@repless/figure';
import { act, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { ExerciseAnimation } from '../ExerciseAnimation';
import { ExercisePoster } from '../ExercisePoster';

jest.mock('@repless/ui', () => ({ useThemeName: () => 'dark' }));
jest.mock('@repless/figure', () => {
  const figure = jest.requireActual('@repless/figure');
  return { ...figure, paintFrame: jest.fn(figure.paintFrame) };
});
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));
// The real Path drops `jestAnimatedProps`, through which Reanimated exposes the current frame.
jest.mock('react-native-svg', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-svg'),
  Path: jest.requireActual('react-native').View,
}));

const HIDDEN = { includeHiddenElements: true };

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const getPaintCount = () => jest.mocked(paintFrame).mock.calls.length;
const renderSquat = (props = {}) =>
  render(<ExerciseAnimation exerciseId="squat" size={200} isPlaying {...props} />);

function getAnimatedPaths() {
  return screen.container
    .queryAll(({ props }) => props.jestAnimatedProps?.value?.d)
    .map(({ props }) => props.jestAnimatedProps.value.d);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(paintFrame).mockClear();
  jest.mocked(useReducedMotion).mockReturnValue(false);
  AppState.currentState = 'active';
});
afterEach(() => jest.useRealTimers());

describe('ExerciseAnimation', () => {
  it('shows a still before any frame is prepared', async () => {
    await renderSquat();
    expect(getPaintCount()).toBe(1);
    expect(getAnimatedPaths()).not.toEqual([]);
  });

  it('moves while it is playing', async () => {
    await renderSquat();
    const stillPaths = getAnimatedPaths();
    await advanceTime(800);
    expect(getAnimatedPaths()).not.toEqual(stillPaths);
  });

  it('keeps its frame while it is paused', async () => {
    await renderSquat();
    await advanceTime(600);
    await screen.rerender(<ExerciseAnimation exerciseId="squat" size={200} isPlaying={false} />);
    await advanceTime(50);
    const pausedPaths = getAnimatedPaths();
    await advanceTime(500);
    expect(getAnimatedPaths()).toEqual(pausedPaths);
  });

  it('paints only the still when the prepared next exercise starts', async () => {
    await renderSquat({ nextExerciseId: 'push_up' });
    await advanceTime(100);
    jest.mocked(paintFrame).mockClear();
    await screen.rerender(<ExerciseAnimation exerciseId="push_up" size={200} isPlaying />);
    await advanceTime(100);
    expect(getPaintCount()).toBe(1);
  });

  it('paints nothing while the app is in the background', async () => {
    AppState.currentState = 'background';
    await renderSquat({ nextExerciseId: 'push_up' });
    await advanceTime(100);
    expect(getPaintCount()).toBe(0);
  });

  it('shows the poster under reduced motion', async () => {
    jest.mocked(useReducedMotion).mockReturnValue(true);
    await renderSquat();
    expect(screen.getByTestId('exercise-poster', HIDDEN)).toBeOnTheScreen();
  });

  it('flips the figure for the second side', async () => {
    await renderSquat({ isMirrored: true });
    expect(screen.getByTestId('exercise-animation', HIDDEN)).toHaveStyle({
      transform: [{ scaleX: -1 }],
    });
  });

  it('is hidden from screen readers', async () => {
    await renderSquat();
    expect(screen.queryByTestId('exercise-animation')).toBeNull();
  });
});

describe('ExercisePoster', () => {
  it('is painted once across remounts', async () => {
    await render(<ExercisePoster key="first" exerciseId="push_up" size={56} />);
    await screen.rerender(<ExercisePoster key="second" exerciseId="push_up" size={56} />);
    expect(getPaintCount()).toBe(1);
  });
});
