import type { ClipPlayer, PlaybackCallback, SpeechSynthesizer } from '@/services/voice/types';
import { listCueSources, type CueSource, type VoiceChoice } from './cueSources';

export type VoiceServices = { clipPlayer: ClipPlayer; speechSynthesizer: SpeechSynthesizer };
export type PlaybackSettings = VoiceChoice & { volume: number };

export type CuePlayback = {
  /** Time after `startPlayback` at which the caller must give up. It grows with each fallback. */
  getTimeoutMs: () => number;
  /** `onEnd` may run synchronously, and never runs after `stopPlayback`. */
  startPlayback: (onEnd: () => void) => void;
  stopPlayback: () => void;
};

const CLIP_TIMEOUT_MARGIN_MS = 600;
/** The duration of speech is an estimate, and the user may have slowed the phone's voice. */
const SPEECH_TIMEOUT_FACTOR = 1.5;
const SPEECH_TIMEOUT_MARGIN_MS = 1000;

function getSourceTimeoutMs({ type, durationMs }: CueSource): number {
  return type === 'clip'
    ? durationMs + CLIP_TIMEOUT_MARGIN_MS
    : durationMs * SPEECH_TIMEOUT_FACTOR + SPEECH_TIMEOUT_MARGIN_MS;
}

/** Plays cue `key` from its preferred source, and from the next source when that one fails. */
export function createCuePlayback(
  { clipPlayer, speechSynthesizer }: VoiceServices,
  settings: PlaybackSettings,
  key: string,
): CuePlayback {
  const { language, volume } = settings;
  const remainingSources = listCueSources(settings, key);
  let activeSource: CueSource | undefined;
  let timeoutMs = 0;

  function playNextSource(onEnd: () => void): void {
    const source = remainingSources.shift();
    activeSource = source;
    if (!source) return onEnd();
    timeoutMs += getSourceTimeoutMs(source);

    const handleResult: PlaybackCallback = result => {
      if (activeSource !== source) return;
      if (result === 'failed') return playNextSource(onEnd);
      activeSource = undefined;
      onEnd();
    };
    if (source.type === 'clip') {
      clipPlayer.playClip({ language, key: source.key, volume }, handleResult);
    } else {
      const { voiceId, text } = source;
      speechSynthesizer.speakText({ language, voiceId, text, volume }, handleResult);
    }
  }

  return {
    getTimeoutMs: () => timeoutMs,
    startPlayback: playNextSource,
    stopPlayback() {
      const sourceType = activeSource?.type;
      activeSource = undefined;
      if (sourceType === 'clip') clipPlayer.stopClip();
      if (sourceType === 'speech') speechSynthesizer.stopSpeech();
    },
  };
}
