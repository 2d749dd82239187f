import { createPosterScene, paintFrame, type Framing, type PaintedShape } from '@repless/figure';
import { getExercise } from '@/catalog';
import { FIGURE_THEMES, type FigureThemeName } from './figureThemes';

type Poster = { viewBox: string; shapes: PaintedShape[] };

/** At most one entry of about 10 kB per exercise, framing and theme. */
const posters = new Map<string, Poster>();

function createPoster(exerciseId: string, framing: Framing, themeName: FigureThemeName): Poster {
  const scene = createPosterScene(getExercise(exerciseId).animation, framing);
  return { viewBox: scene.viewBox, shapes: paintFrame(scene, 0, FIGURE_THEMES[themeName]) };
}

export function getPoster(
  exerciseId: string,
  framing: Framing,
  themeName: FigureThemeName,
): Poster {
  const key = `${exerciseId}:${framing}:${themeName}`;
  const poster = posters.get(key) ?? createPoster(exerciseId, framing, themeName);
  posters.set(key, poster);
  return poster;
}
