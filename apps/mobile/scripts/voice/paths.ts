import { resolve } from 'node:path';

const APP_DIRECTORY = resolve(__dirname, '../..');

export const LOCALES_DIRECTORY = resolve(APP_DIRECTORY, 'src/i18n/locales');
export const CLIPS_DIRECTORY = resolve(APP_DIRECTORY, 'assets/voice');
export const GENERATED_DIRECTORY = resolve(APP_DIRECTORY, 'src/services/voice/generated');
export const SPOKEN_TEXT_DIRECTORY = resolve(__dirname, 'spoken-text');
export const RECORDINGS_DIRECTORY = resolve(__dirname, 'recordings');
export const MODELS_DIRECTORY = resolve(__dirname, 'models');
export const CACHE_DIRECTORY = resolve(APP_DIRECTORY, '../../.artifacts/voice-cache');
