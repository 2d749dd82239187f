/**
 * Validates exercises and renders contact sheets of their fields, descriptions, thumbnails,
 * keyframes and transition midpoints. With --catalog it writes the poster sheet of the docs.
 *
 * Usage: npm run render-exercise-sheets -w @repless/mobile -- [pattern [exercise id ...] | --catalog]
 */
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import {
  LIGHT_THEME,
  createPosterScene,
  createScene,
  formatViolation,
  getTransitionSeconds,
  renderSvg,
  validateAnimation,
  type Scene,
} from '@repless/figure';
import { Resvg } from '@resvg/resvg-js';
import { EXERCISES } from '@/catalog';
import type { CatalogExercise } from '@/catalog/types';
import { PATTERNS } from '@/domain/exercise';
import EXERCISE_TEXTS from '@/i18n/locales/en/exercises.json';

/** SVG markup that starts at the origin. */
type Block = { markup: string; height: number };

const REPOSITORY_DIRECTORY = resolve(__dirname, '../../..');
const SHEET_DIRECTORY = join(REPOSITORY_DIRECTORY, '.artifacts/exercise-sheets');
const CATALOG_PATH = join(REPOSITORY_DIRECTORY, 'docs/images/catalog.png');
const FONT_PATH = require.resolve('@expo-google-fonts/onest/500Medium/Onest_500Medium.ttf');

const TEXTS_BY_ID: Record<string, { name: string; description: string }> = EXERCISE_TEXTS;

const EXERCISES_PER_SHEET = 6;
const MIDPOINT_PROGRESS = 0.5;
const MARGIN = 12;
const HEADING = { fontSize: 16, height: 22 };
const CAPTION = { fontSize: 13, height: 18 };
const THUMBNAIL = { size: 56, columnWidth: 80 };
const FRAME_GRID = { columnCount: 8, cellWidth: 180, cellHeight: 180 };
const POSTER_GRID = { columnCount: 18, cellWidth: 104, cellHeight: 118 };
const POSTER = { size: 84, fontSize: 10, lineHeight: 12, maxLineLength: 19 };

function translate(x: number, y: number, markup: string): string {
  return `<g transform="translate(${x} ${y})">${markup}</g>`;
}

function renderText(text: string, fontSize: number, anchor: 'start' | 'middle'): string {
  const escapedText = text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return `<text y="${fontSize}" font-size="${fontSize}" text-anchor="${anchor}">${escapedText}</text>`;
}

function renderHeading(text: string): Block {
  return { markup: renderText(text, HEADING.fontSize, 'start'), height: HEADING.height };
}

function renderCaption(text: string): Block {
  return { markup: renderText(text, CAPTION.fontSize, 'start'), height: CAPTION.height };
}

function renderPoster({ animation }: CatalogExercise, size: number): string {
  return renderSvg(createPosterScene(animation), 0, LIGHT_THEME, size);
}

function layOutGrid(
  cells: string[],
  { columnCount, cellWidth, cellHeight }: typeof FRAME_GRID,
): Block {
  const positionedCells = cells.map((cell, index) =>
    translate(
      (index % columnCount) * cellWidth,
      Math.floor(index / columnCount) * cellHeight,
      cell,
    ),
  );
  return {
    markup: positionedCells.join(''),
    height: Math.ceil(cells.length / columnCount) * cellHeight,
  };
}

function stackBlocks(blocks: Block[]): Block {
  return blocks.reduce(
    (stack, { markup, height }) => ({
      markup: stack.markup + translate(0, stack.height, markup),
      height: stack.height + height,
    }),
    { markup: '', height: 0 },
  );
}

function writePng(path: string, contentWidth: number, { markup, height }: Block): void {
  const size = `width="${contentWidth + 2 * MARGIN}" height="${height + 2 * MARGIN}"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${size}>${translate(MARGIN, MARGIN, markup)}</svg>`;
  const font = { fontFiles: [FONT_PATH], loadSystemFonts: false };
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, new Resvg(svg, { background: 'white', font }).render().asPng());
  console.log(path);
}

function getReviewTimes({ timeline }: Scene): number[] {
  return timeline.segments.flatMap(segment => [
    segment.startSeconds,
    getTransitionSeconds(segment, MIDPOINT_PROGRESS),
  ]);
}

function formatFields({ id, level, sided, posture, minSec, tags }: CatalogExercise): string {
  const sides = sided ? 'sided' : 'unsided';
  return `${id} (${[level, sides, posture, `${minSec} s`, ...tags].join(', ')})`;
}

function renderReview(exercise: CatalogExercise): Block {
  const scene = createScene(exercise.animation);
  const frames = getReviewTimes(scene).map(seconds =>
    renderSvg(scene, seconds, LIGHT_THEME, FRAME_GRID.cellWidth),
  );
  const { markup, height } = layOutGrid(frames, FRAME_GRID);
  const body = renderPoster(exercise, THUMBNAIL.size) + translate(THUMBNAIL.columnWidth, 0, markup);
  return stackBlocks([
    renderHeading(formatFields(exercise)),
    renderCaption(TEXTS_BY_ID[exercise.id]?.description ?? 'No English text'),
    { markup: body, height },
  ]);
}

function writeReviewSheets(pattern: string, exercises: CatalogExercise[]): void {
  const width = THUMBNAIL.columnWidth + FRAME_GRID.columnCount * FRAME_GRID.cellWidth;
  for (let start = 0; start < exercises.length; start += EXERCISES_PER_SHEET) {
    const reviews = exercises.slice(start, start + EXERCISES_PER_SHEET).map(renderReview);
    const fileName = `${pattern}-${start / EXERCISES_PER_SHEET + 1}.png`;
    writePng(join(SHEET_DIRECTORY, fileName), width, stackBlocks(reviews));
  }
}

function wrapText(text: string, maxLineLength: number): string[] {
  return text.match(new RegExp(`\\S.{0,${maxLineLength - 1}}(?=\\s|$)|\\S+`, 'g')) ?? [];
}

function renderLabelledPoster(exercise: CatalogExercise): string {
  const centerX = POSTER_GRID.cellWidth / 2;
  const lines = wrapText(TEXTS_BY_ID[exercise.id].name, POSTER.maxLineLength).map((line, index) =>
    translate(
      centerX,
      POSTER.size + index * POSTER.lineHeight,
      renderText(line, POSTER.fontSize, 'middle'),
    ),
  );
  return (
    translate(centerX - POSTER.size / 2, 0, renderPoster(exercise, POSTER.size)) + lines.join('')
  );
}

function selectExercises(pattern: string, ids: string[] = []): CatalogExercise[] {
  return EXERCISES.filter(
    exercise => exercise.pattern === pattern && (ids.length === 0 || ids.includes(exercise.id)),
  );
}

function writeCatalogSheet(): void {
  const sections = PATTERNS.flatMap(pattern => {
    const posters = selectExercises(pattern).map(renderLabelledPoster);
    return [renderHeading(`${pattern} (${posters.length})`), layOutGrid(posters, POSTER_GRID)];
  });
  writePng(CATALOG_PATH, POSTER_GRID.columnCount * POSTER_GRID.cellWidth, stackBlocks(sections));
}

function reportError(message: string): void {
  console.log(message);
  process.exitCode = 1;
}

function reviewPattern(pattern: string, ids: string[]): void {
  const exercises = selectExercises(pattern, ids);
  const unknownIds = ids.filter(id => !exercises.some(exercise => exercise.id === id));
  for (const id of unknownIds) reportError(`Unknown exercise id "${id}" in pattern "${pattern}"`);
  for (const { id, animation } of exercises) {
    for (const violation of validateAnimation(animation))
      reportError(`${id}: ${formatViolation(violation)}`);
  }
  writeReviewSheets(pattern, exercises);
}

function main(): void {
  const { values, positionals } = parseArgs({
    options: { catalog: { type: 'boolean' } },
    allowPositionals: true,
  });
  if (values.catalog) return writeCatalogSheet();
  const [requestedPattern, ...ids] = positionals;
  const patterns = PATTERNS.filter(pattern => !requestedPattern || pattern === requestedPattern);
  if (patterns.length === 0)
    reportError(`Unknown pattern "${requestedPattern}"; expected one of ${PATTERNS.join(', ')}`);
  for (const pattern of patterns) reviewPattern(pattern, ids);
}

main();
