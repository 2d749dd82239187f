import type { Language } from '@/i18n/languages';
import type {
  ClipPlayer,
  ClipRequest,
  PlaybackCallback,
  SpeechRequest,
  SpeechSynthesizer,
} from '@/services/voice/types';

/** Records every request. Each clip ends as soon as it starts. */
export function createFakeClipPlayer() {
  const requests: ClipRequest[] = [];
  return {
    requests,
    getPlayedKeys: () => requests.map(request => request.key),
    playClip: jest.fn((request: ClipRequest, onEnd: PlaybackCallback) => {
      requests.push(request);
      onEnd('done');
    }),
    stopClip: jest.fn(),
    releasePlayer: jest.fn(),
  } satisfies ClipPlayer & Record<string, unknown>;
}

/** Records every request. Each utterance ends as soon as it starts. */
export function createFakeSpeechSynthesizer(installedLanguages: readonly Language[] = []) {
  const requests: SpeechRequest[] = [];
  return {
    requests,
    getSpokenTexts: () => requests.map(request => request.text),
    findVoiceId: jest.fn(async (language: Language) =>
      installedLanguages.includes(language) ? `${language}-voice` : null,
    ),
    speakText: jest.fn((request: SpeechRequest, onEnd: PlaybackCallback) => {
      requests.push(request);
      onEnd('done');
    }),
    stopSpeech: jest.fn(),
  } satisfies SpeechSynthesizer & Record<string, unknown>;
}
