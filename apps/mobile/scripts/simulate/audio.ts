import { spawnSync } from 'node:child_process';
import { resolve } from 'node:path';
import type { Language } from '@/i18n/languages';
import type { CueReport } from './simulation';

const VOICE_DIRECTORY = resolve(__dirname, '../../assets/voice');

/** Fills the timestamp gaps between the clips with silence. */
const SILENCE_FILTER = 'aresample=async=1:min_hard_comp=0.01:first_pts=0';

/** Returns a script for ffmpeg's concat demuxer that starts each clip at the time of its cue. */
export function createConcatScript(cues: readonly CueReport[], language: Language): string {
  return cues
    .map((cue, index) => {
      const nextStartSec = cues.at(index + 1)?.startSec ?? cue.startSec + cue.durationSec;
      const durationSec = (nextStartSec - cue.startSec).toFixed(3);
      return `file file:${language}/${cue.key}.mp3\nduration ${durationSec}\n`;
    })
    .join('');
}

/** The extension of the absolute `outputPath` selects the format. */
export function writeAudioFile(
  cues: readonly CueReport[],
  language: Language,
  outputPath: string,
): void {
  const inputArgs = [
    '-f',
    'concat',
    '-safe',
    '0',
    '-protocol_whitelist',
    'file,pipe',
    '-i',
    'pipe:0',
  ];
  const { error, status, stderr } = spawnSync(
    'ffmpeg',
    ['-y', '-loglevel', 'error', '-xerror', ...inputArgs, '-af', SILENCE_FILTER, outputPath],
    { cwd: VOICE_DIRECTORY, input: createConcatScript(cues, language), encoding: 'utf8' },
  );
  if (error) throw new Error(`--audio requires ffmpeg on PATH: ${error.message}`);
  if (status !== 0) throw new Error(`ffmpeg could not write "${outputPath}": ${stderr.trim()}`);
}
