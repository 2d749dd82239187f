import { readdirSync, statSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { LANGUAGES } from '@/i18n/languages';
import { loadExerciseTexts, loadVoiceLines } from '@/i18n/resources';
import { getClipDurationMs } from '../clipDurations';
import { VOICE_CREDITS } from '../credits';

const CLIPS_DIRECTORY = resolve(__dirname, '../../../../assets/voice');
const MAX_TOTAL_BYTES = 40_000_000;
/** One count per second, less the gap between cues. */
const MAX_COUNT_DURATION_MS = 850;

const EXPECTED_KEYS = [
  ...Object.keys(loadVoiceLines('en')).filter(key => !key.endsWith('_named')),
  ...Object.keys(loadExerciseTexts('en')).flatMap(id => [`name_${id}`, `cue_${id}`]),
];

describe.each(LANGUAGES)('the clips in %s', language => {
  it('have one file per key and no others', () => {
    const expectedFileNames = EXPECTED_KEYS.map(key => `${key}.mp3`);
    expect(readdirSync(join(CLIPS_DIRECTORY, language)).sort()).toEqual(expectedFileNames.sort());
  });

  it('each have a duration', () => {
    expect(EXPECTED_KEYS.filter(key => !getClipDurationMs(language, key))).toEqual([]);
  });

  it('fit each count into its second', () => {
    for (const key of ['count_1', 'count_2', 'count_3']) {
      expect(getClipDurationMs(language, key)).toBeLessThanOrEqual(MAX_COUNT_DURATION_MS);
    }
  });

  it('have one credit', () => {
    expect(VOICE_CREDITS.filter(credit => credit.languages.includes(language))).toHaveLength(1);
  });
});

it('keeps all clips within 40 MB', () => {
  const byteCount = readdirSync(CLIPS_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter(path => path.endsWith('.mp3'))
    .reduce((sum, path) => sum + statSync(join(CLIPS_DIRECTORY, path)).size, 0);
  expect(byteCount).toBeLessThanOrEqual(MAX_TOTAL_BYTES);
});
