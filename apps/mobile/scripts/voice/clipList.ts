import { existsSync, readFileSync, readdirSync } from 'node:fs';
import { join, parse } from 'node:path';
import { z } from 'zod';
import type { Language } from '@/i18n/languages';
import { LOCALES_DIRECTORY, RECORDINGS_DIRECTORY, SPOKEN_TEXT_DIRECTORY } from './paths';

export type Clip = {
  key: string;
  /** The text given to the engine: the spoken-text override, or else the display text. */
  text: string;
  /** An audio file that replaces synthesis. */
  recordingPath?: string;
};

/** Android resource names keep only these characters, so other keys could collide. */
const keySchema = z.string().regex(/^[a-z0-9_]+$/);
const textSchema = z.string().trim().min(1);
const linesSchema = z.record(keySchema, textSchema);
const exercisesSchema = z.record(keySchema, z.object({ name: textSchema, cue: textSchema }));

function readJson<Value>(path: string, schema: z.ZodType<Value>): Value {
  const result = schema.safeParse(JSON.parse(readFileSync(path, 'utf8')));
  if (!result.success) throw new Error(`${path} is invalid:\n${z.prettifyError(result.error)}`);
  return result.data;
}

function readDisplayTexts(language: Language): Map<string, string> {
  const lines = readJson(join(LOCALES_DIRECTORY, language, 'voice.json'), linesSchema);
  const exercises = readJson(join(LOCALES_DIRECTORY, language, 'exercises.json'), exercisesSchema);
  const texts = new Map(Object.entries(lines).filter(([key]) => !key.endsWith('_named')));
  for (const [id, { name, cue }] of Object.entries(exercises)) {
    texts.set(`name_${id}`, name).set(`cue_${id}`, cue);
  }
  return texts;
}

function listRecordingPaths(language: Language): Map<string, string> {
  const directory = join(RECORDINGS_DIRECTORY, language);
  const fileNames = existsSync(directory) ? readdirSync(directory) : [];
  return new Map(
    fileNames
      .filter(fileName => !fileName.startsWith('.'))
      .map(fileName => [parse(fileName).name, join(directory, fileName)]),
  );
}

/** Lists every clip of `language`, sorted by key. Throws on an override that matches no clip. */
export function listClips(language: Language): Clip[] {
  const displayTexts = readDisplayTexts(language);
  const spokenTextPath = join(SPOKEN_TEXT_DIRECTORY, `${language}.json`);
  const spokenTexts = new Map(Object.entries(readJson(spokenTextPath, linesSchema)));
  const recordingPaths = listRecordingPaths(language);

  const overrideKeys = [...spokenTexts.keys(), ...recordingPaths.keys()];
  const unknownKeys = overrideKeys.filter(key => !displayTexts.has(key));
  if (unknownKeys.length > 0) {
    throw new Error(`Overrides of ${language} match no clip key: ${unknownKeys.join(', ')}`);
  }

  return Array.from(displayTexts, ([key, displayText]) => ({
    key,
    text: spokenTexts.get(key) ?? displayText,
    recordingPath: recordingPaths.get(key),
  })).sort((first, second) => (first.key < second.key ? -1 : 1));
}
