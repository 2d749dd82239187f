import { createHash } from 'node:crypto';
import { copyFileSync, existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { MP3_RATES, PROCESSING_ID, processAudio } from './audioProcessing';
import type { Clip } from './clipList';
import type { Engine } from './engines';
import { CACHE_DIRECTORY } from './paths';

export type CachedClip = { audioPath: string; durationMs: number };

function getCachePaths(engine: Engine, clip: Clip): { audioPath: string; durationPath: string } {
  const source = clip.recordingPath
    ? readFileSync(clip.recordingPath)
    : `${engine.id}\n${clip.text}`;
  const settings = [PROCESSING_ID, ...MP3_RATES[engine.bandwidth]].join();
  const hash = createHash('sha256').update(settings).update(source).digest('hex');
  const basePath = join(CACHE_DIRECTORY, hash);
  return { audioPath: `${basePath}.mp3`, durationPath: `${basePath}.txt` };
}

export function isClipCached(engine: Engine, clip: Clip): boolean {
  return existsSync(getCachePaths(engine, clip).durationPath);
}

export function readCachedClip(engine: Engine, clip: Clip): CachedClip {
  const { audioPath, durationPath } = getCachePaths(engine, clip);
  return { audioPath, durationMs: Number(readFileSync(durationPath, 'utf8')) };
}

/** Synthesises and processes `clips` in the empty `workDirectory`, and caches the results. */
export async function buildCachedClips(
  engine: Engine,
  clips: Clip[],
  workDirectory: string,
): Promise<void> {
  const synthesizedClips = clips.filter(clip => !clip.recordingPath);
  if (synthesizedClips.length > 0) await engine.synthesizeClips(synthesizedClips, workDirectory);

  const inputs = clips.map(({ key, text, recordingPath }) => {
    const path = recordingPath ?? join(workDirectory, `${key}.wav`);
    // RHVoice exits with code 0 and writes nothing for text in another script.
    if (!existsSync(path)) throw new Error(`${engine.id} wrote no audio for ${key}: "${text}"`);
    return { key, path };
  });
  const durationsMs = await processAudio(inputs, engine.bandwidth, workDirectory);

  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  clips.forEach((clip, index) => {
    const { audioPath, durationPath } = getCachePaths(engine, clip);
    copyFileSync(join(workDirectory, `${clip.key}.mp3`), audioPath);
    // Written last, because it marks the entry as complete.
    writeFileSync(durationPath, String(durationsMs[index]));
  });
}
