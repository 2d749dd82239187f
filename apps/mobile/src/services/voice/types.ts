import type { Language } from '@/i18n/languages';

/** Called at most once. The platform may never call it, so callers keep their own deadline. */
export type PlaybackCallback = (result: 'done' | 'failed') => void;

export type ClipRequest = { language: Language; key: string; volume: number };

/** Plays the bundled clips, one at a time. */
export type ClipPlayer = {
  playClip: (request: ClipRequest, onEnd: PlaybackCallback) => void;
  stopClip: () => void;
  /** Frees the native player. The next `playClip` creates a new one. */
  releasePlayer: () => void;
};

export type SpeechRequest = { language: Language; voiceId: string; text: string; volume: number };

/** The phone's own text-to-speech engine. */
export type SpeechSynthesizer = {
  /** Resolves to `null` when no offline voice is installed for `language`. Never rejects. */
  findVoiceId: (language: Language) => Promise<string | null>;
  speakText: (request: SpeechRequest, onEnd: PlaybackCallback) => void;
  stopSpeech: () => void;
};
