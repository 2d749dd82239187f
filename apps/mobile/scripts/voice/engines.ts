import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Language } from '@/i18n/languages';
import type { Bandwidth } from './audioProcessing';
import type { Clip } from './clipList';
import { MODELS_DIRECTORY } from './paths';
import { runCommand } from './runCommand';

export type Engine = {
  /** Part of the cache key. Change it together with the engine's voice or options. */
  id: string;
  bandwidth: Bandwidth;
  /** Writes `<key>.wav` into `directory` for each clip. */
  synthesizeClips: (clips: Clip[], directory: string) => Promise<unknown>;
  /** Returns the phonemes or reading of each clip. Absent when the engine cannot print them. */
  transcribeClips?: (clips: Clip[], directory: string) => Promise<string[]>;
};

const OPEN_JTALK_DICTIONARY = '/var/lib/mecab/dic/open-jtalk/naist-jdic';

/** Adapts an engine that takes one clip per process. */
function runPerClip<Result>(processClip: (clip: Clip, directory: string) => Promise<Result>) {
  return async (clips: Clip[], directory: string): Promise<Result[]> => {
    const results: Result[] = [];
    for (const clip of clips) results.push(await processClip(clip, directory));
    return results;
  };
}

/** `voice` must equal `name` in voice.info: RHVoice silently replaces an unknown voice. */
function createRhVoiceEngine(voice: string): Engine {
  const args = ['-p', voice, '-q', 'max', '-R', '24000'];
  return {
    id: `rhvoice ${args.join(' ')}`,
    bandwidth: 'wide',
    synthesizeClips: runPerClip(({ key, text }, directory) =>
      runCommand('RHVoice-test', [...args, '-o', `${key}.wav`], directory, text),
    ),
  };
}

function createPicoEngine(voice: string): Engine {
  return {
    id: `pico ${voice}`,
    bandwidth: 'narrow',
    synthesizeClips: runPerClip(({ key, text }, directory) =>
      runCommand('pico2wave', ['-l', voice, '-w', `${key}.wav`, '--', text], directory),
    ),
  };
}

function createEspeakEngine(voice: string): Engine {
  const args = ['-v', voice, '-s', '150'];
  return {
    id: `espeak-ng ${args.join(' ')}`,
    bandwidth: 'narrow',
    synthesizeClips: runPerClip(({ key, text }, directory) =>
      runCommand('espeak-ng', [...args, '-w', `${key}.wav`], directory, text),
    ),
    transcribeClips: runPerClip(async ({ text }, directory) => {
      const output = await runCommand('espeak-ng', [...args, '-q', '--ipa'], directory, text);
      return output.trim().replace(/\s+/g, ' ');
    }),
  };
}

/** Formats the first section of an Open JTalk trace as `reading(accent position/mora count)`. */
function parseReadings(trace: string): string {
  const [, ...wordLines] = trace.split('\n\n')[0].split('\n');
  return wordLines
    .map(line => line.split(','))
    .map(fields => `${fields[9]}(${fields[10]})`)
    .join(' ');
}

function createOpenJTalkEngine(modelName: string): Engine {
  // The voice clips without a gain of -6 dB.
  const args = ['-x', OPEN_JTALK_DICTIONARY, '-m', join(MODELS_DIRECTORY, modelName), '-g', '-6'];
  return {
    id: `open_jtalk ${modelName} -g -6`,
    bandwidth: 'wide',
    synthesizeClips: runPerClip(({ key, text }, directory) =>
      runCommand('open_jtalk', [...args, '-ow', `${key}.wav`], directory, text),
    ),
    transcribeClips: runPerClip(async ({ key, text }, directory) => {
      // The readings do not depend on the speed, and fast speech takes less time to synthesise.
      await runCommand('open_jtalk', [...args, '-r', '10', '-ot', `${key}.txt`], directory, text);
      return parseReadings(await readFile(join(directory, `${key}.txt`), 'utf8'));
    }),
  };
}

/** The Russian voice fails on typographic punctuation and loses the stress of hyphenated words. */
function quoteForFestival(text: string): string {
  const plainText = text.replace(/\s*[—–]\s*/g, ', ').replace(/[^\p{L}\p{N}+,.!?:]+/gu, ' ');
  return JSON.stringify(plainText.trim());
}

/** Loading the voice takes about a second, so one process handles all clips. */
function createFestivalEngine(voice: string): Engine {
  async function runScript(expressions: string[], directory: string): Promise<string> {
    await writeFile(join(directory, 'batch.scm'), [`(voice_${voice})`, ...expressions].join('\n'));
    return runCommand('festival', ['--batch', 'batch.scm'], directory);
  }
  const formatUtterance = ({ text }: Clip): string =>
    `(utt.synth (Utterance Text ${quoteForFestival(text)}))`;

  return {
    id: `festival ${voice}`,
    bandwidth: 'narrow',
    synthesizeClips: (clips, directory) =>
      runScript(
        clips.map(clip => `(utt.save.wave ${formatUtterance(clip)} "${clip.key}.wav" 'riff)`),
        directory,
      ),
    async transcribeClips(clips, directory) {
      const expressions = clips.map(
        clip => `(print (mapcar item.name (utt.relation.items ${formatUtterance(clip)} 'Segment)))`,
      );
      const output = await runScript(expressions, directory);
      return output.split('\n').map(line => line.replace(/"pau"|[()"]/g, '').trim());
    },
  };
}

export const ENGINES: Record<Language, Engine> = {
  en: createRhVoiceEngine('slt'),
  de: createPicoEngine('de-DE'),
  ja: createOpenJTalkEngine('mei_normal.htsvoice'),
  es: createPicoEngine('es-ES'),
  'pt-PT': createEspeakEngine('pt'),
  fr: createPicoEngine('fr-FR'),
  'pt-BR': createRhVoiceEngine('Letícia-F123'),
  nl: createEspeakEngine('nl'),
  ru: createFestivalEngine('msu_ru_nsh_clunits'),
};
