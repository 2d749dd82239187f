/**
 * Builds the bundled voice clips. With --phonemes, it builds nothing and prints how the engine
 * reads each exercise name. docs/voice.md lists the required packages.
 *
 * Usage: npm run build-voice-clips -w @repless/mobile -- [--language xx] [--phonemes]
 */
import { mkdtempSync, rmSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import pLimit from 'p-limit';
import { LANGUAGES, type Language } from '@/i18n/languages';
import { buildCachedClips, isClipCached, readCachedClip } from './voice/clipCache';
import { listClips, type Clip } from './voice/clipList';
import { writeClips } from './voice/clipOutput';
import { ENGINES } from './voice/engines';

const BATCH_SIZE = 32;
const BYTES_PER_MEGABYTE = 1_000_000;

const limitConcurrency = pLimit(availableParallelism());

/** Runs `processBatch` on batches of `clips` in parallel, each in its own temporary directory. */
function mapBatches<Result>(
  clips: Clip[],
  processBatch: (batch: Clip[], directory: string) => Promise<Result>,
): Promise<Result[]> {
  const batches = Array.from({ length: Math.ceil(clips.length / BATCH_SIZE) }, (_, index) =>
    clips.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
  return limitConcurrency.map(batches, async batch => {
    const directory = mkdtempSync(join(tmpdir(), 'repless-voice-'));
    try {
      return await processBatch(batch, directory);
    } finally {
      rmSync(directory, { recursive: true });
    }
  });
}

async function buildLanguage(language: Language): Promise<void> {
  const engine = ENGINES[language];
  const clips = listClips(language);
  const uncachedClips = clips.filter(clip => !isClipCached(engine, clip));

  let builtCount = 0;
  await mapBatches(uncachedClips, async (batch, directory) => {
    await buildCachedClips(engine, batch, directory);
    builtCount += batch.length;
    console.log(`${language}: built ${builtCount} of ${uncachedClips.length}`);
  });

  const clipsByKey = new Map(clips.map(clip => [clip.key, readCachedClip(engine, clip)]));
  const megabytes = (writeClips(language, clipsByKey) / BYTES_PER_MEGABYTE).toFixed(2);
  const cachedCount = clips.length - builtCount;
  console.log(`${language}: ${clips.length} clips (${cachedCount} cached), ${megabytes} MB`);
}

async function printPhonemes(language: Language): Promise<void> {
  const { id, transcribeClips } = ENGINES[language];
  if (!transcribeClips) return console.log(`${language}: ${id} cannot print phonemes`);
  const nameClips = listClips(language).filter(({ key }) => key.startsWith('name_'));
  const batchLines = await mapBatches(nameClips, async (batch, directory) => {
    const transcriptions = await transcribeClips(batch, directory);
    return batch.map(({ key, text }, index) => `${key}\t${text}\t${transcriptions[index]}`);
  });
  console.log([`${language}: ${id}`, ...batchLines.flat()].join('\n'));
}

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: { language: { type: 'string' }, phonemes: { type: 'boolean' } },
  });
  const languages = LANGUAGES.filter(language => language === (values.language ?? language));
  if (languages.length === 0) {
    throw new Error(`--language is "${values.language}"; expected one of ${LANGUAGES.join(', ')}.`);
  }
  const processLanguage = values.phonemes ? printPhonemes : buildLanguage;
  for (const language of languages) await processLanguage(language);
}

main().catch((error: unknown) => {
  limitConcurrency.clearQueue();
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
