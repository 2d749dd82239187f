/**
 * Validates exercises and renders contact sheets: one row per exercise, with its thumbnail, each
 * keyframe and each transition midpoint.
 *
 * Usage: npm run render-exercise-sheets -w @repless/mobile -- <pattern> [exercise id ...]
 */
import { mkdirSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import {
  LIGHT_THEME,
  createPosterScene,
  createScene,
  formatViolation,
  renderSvg,
  validateAnimation,
} from '@repless/figure';
import { Resvg } from '@resvg/resvg-js';
import type { CatalogExercise } from '@/catalog/types';

const OUTPUT_DIRECTORY = resolve(__dirname, '../../../.artifacts/exercise-sheets');
const CELL_SIZE = 180;
const THUMBNAIL_SIZE = 56;
const FRAME_COLUMN_COUNT = 8;
const ROWS_PER_SHEET = 6;

const translateSvg = (x: number, y: number, content: string): string =>
  `<g transform="translate(${x} ${y})">${content}</g>`;

function renderRow({ id, animation }: CatalogExercise): string {
  const scene = createScene(animation);
  const { segments } = scene.timeline;
  const includesMidpoints = segments.length * 2 <= FRAME_COLUMN_COUNT;
  const times = segments.flatMap(({ startSeconds, holdSeconds, exitSeconds }) =>
    includesMidpoints ? [startSeconds, startSeconds + holdSeconds + exitSeconds / 2] : startSeconds,
  );
  const frames = times.map((seconds, index) =>
    translateSvg(80 + index * CELL_SIZE, 0, renderSvg(scene, seconds, LIGHT_THEME, CELL_SIZE)),
  );
  const thumbnail = renderSvg(createPosterScene(animation), 0, LIGHT_THEME, THUMBNAIL_SIZE);
  const label = `<text x="6" y="16" font-family="DejaVu Sans" font-size="14">${id}</text>`;
  return label + translateSvg(10, 60, thumbnail) + frames.join('');
}

async function main(): Promise<void> {
  const [pattern, ...ids] = process.argv.slice(2);
  const catalogModule = (await import(`../src/catalog/${pattern}`)) as Record<
    string,
    CatalogExercise[]
  >;
  const exercises = catalogModule[`${pattern.toUpperCase()}_EXERCISES`].filter(
    ({ id }) => ids.length === 0 || ids.includes(id),
  );
  for (const { id, animation } of exercises) {
    for (const violation of validateAnimation(animation)) {
      console.log(`${id}: ${formatViolation(violation)}`);
      process.exitCode = 1;
    }
  }
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (let start = 0; start < exercises.length; start += ROWS_PER_SHEET) {
    const rows = exercises
      .slice(start, start + ROWS_PER_SHEET)
      .map((exercise, index) => translateSvg(0, index * CELL_SIZE, renderRow(exercise)));
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${80 + FRAME_COLUMN_COUNT * CELL_SIZE}" height="${rows.length * CELL_SIZE}">${rows.join('')}</svg>`;
    const path = join(OUTPUT_DIRECTORY, `${pattern}-${start / ROWS_PER_SHEET + 1}.png`);
    writeFileSync(path, new Resvg(svg, { background: 'white' }).render().asPng());
    console.log(path);
  }
}

void main();
