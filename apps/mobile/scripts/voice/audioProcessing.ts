import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { runCommand } from './runCommand';

const SAMPLE_RATE = 24_000;
const BYTES_PER_SAMPLE = 4;
const TARGET_LUFS = -16;
/** The limiter lowers the loudness, so the gain is measured again after it. */
const GAIN_PASS_COUNT = 2;
const MIN_DURATION_MS = 120;

const PCM_FORMAT = ['-f', 'f32le', '-ar', String(SAMPLE_RATE), '-ac', '1'];
const MP3_FORMAT =
  '-c:a libmp3lame -id3v2_version 0 -map_metadata -1 -fflags +bitexact -flags:a +bitexact';
const TRIM_START =
  'silenceremove=start_periods=1:start_threshold=-50dB:start_silence=0.02:detection=peak';
const TRIM_FILTER = [
  `aformat=sample_fmts=flt:sample_rates=${SAMPLE_RATE}:channel_layouts=mono,highpass=f=80`,
  `${TRIM_START},areverse,${TRIM_START},afade=t=in:d=0.01,areverse`,
  'afade=t=in:d=0.005,apad=pad_dur=0.05',
].join(',');
const LIMITER_FILTER = 'alimiter=limit=0.75:attack=2:release=40:level=false';
/** EBU R 128 cannot measure less than 400 ms, so a looped copy is measured. */
const LOOPED_INPUT = ['-stream_loop', '15', '-t', '5', ...PCM_FORMAT];

/** Part of the cache key. */
export const PROCESSING_ID = [
  TRIM_FILTER,
  LIMITER_FILTER,
  TARGET_LUFS,
  GAIN_PASS_COUNT,
  MP3_FORMAT,
].join();

export type Bandwidth = 'wide' | 'narrow';

/** A lower rate for voices with little above 8 kHz keeps all clips together under 40 MB. */
export const MP3_RATES: Record<Bandwidth, string[]> = {
  wide: ['-b:a', '32k', '-ar', '24000'],
  narrow: ['-b:a', '24k', '-ar', '16000'],
};

type Conversion = { input: string[]; filter: string; output: string[] };

/** One process converts a whole batch, because starting ffmpeg costs more than a clip does. */
async function runFfmpeg(conversions: Conversion[], directory: string): Promise<void> {
  const inputs = conversions.flatMap(({ input }) => input);
  const outputs = conversions.flatMap(({ filter, output }, index) =>
    ['-map', `${index}:a:0`, '-af', filter].concat(output),
  );
  const options = ['-v', 'error', '-y', '-filter_threads', '1'];
  await runCommand('ffmpeg', [...options, ...inputs, ...outputs], directory);
}

/** Returns the integrated loudness in LUFS of each `<key>.pcm` after its filter. */
async function measureLoudness(
  keys: string[],
  filters: string[],
  directory: string,
): Promise<number[]> {
  const conversions = keys.map((key, index) => ({
    input: [...LOOPED_INPUT, '-i', `${key}.pcm`],
    filter: `${filters[index]},ebur128=metadata=1,ametadata=print:key=lavfi.r128.I:file=${key}.txt`,
    output: ['-f', 'null', '-'],
  }));
  await runFfmpeg(conversions, directory);
  return keys.map(key =>
    Number(
      readFileSync(join(directory, `${key}.txt`), 'utf8')
        .split('=')
        .pop(),
    ),
  );
}

function getDurationMs(key: string, directory: string): number {
  const sampleCount = statSync(join(directory, `${key}.pcm`)).size / BYTES_PER_SAMPLE;
  const durationMs = Math.ceil((sampleCount / SAMPLE_RATE) * 1000);
  if (durationMs < MIN_DURATION_MS) {
    throw new Error(`Clip ${key} lasts ${durationMs} ms; the minimum is ${MIN_DURATION_MS} ms.`);
  }
  return durationMs;
}

/**
 * Trims, levels and encodes each input to `<key>.mp3` in `directory`.
 * Returns the durations in milliseconds, in the order of `inputs`.
 */
export async function processAudio(
  inputs: { key: string; path: string }[],
  bandwidth: Bandwidth,
  directory: string,
): Promise<number[]> {
  const keys = inputs.map(({ key }) => key);
  const trimConversions = inputs.map(({ key, path }) => ({
    input: ['-i', path],
    filter: TRIM_FILTER,
    output: [...PCM_FORMAT, `${key}.pcm`],
  }));
  await runFfmpeg(trimConversions, directory);
  const durationsMs = keys.map(key => getDurationMs(key, directory));

  let gainsDb = keys.map(() => 0);
  let filters = keys.map(() => 'anull');
  for (let pass = 0; pass < GAIN_PASS_COUNT; pass++) {
    const loudnesses = await measureLoudness(keys, filters, directory);
    gainsDb = gainsDb.map((gainDb, index) => gainDb + TARGET_LUFS - loudnesses[index]);
    filters = gainsDb.map(gainDb => `volume=${gainDb.toFixed(2)}dB,${LIMITER_FILTER}`);
  }

  const encodeConversions = keys.map((key, index) => ({
    input: [...PCM_FORMAT, '-i', `${key}.pcm`],
    filter: filters[index],
    output: [...MP3_FORMAT.split(' '), ...MP3_RATES[bandwidth], `${key}.mp3`],
  }));
  await runFfmpeg(encodeConversions, directory);
  return durationsMs;
}
