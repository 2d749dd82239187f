import type { Services } from '@/application/context';
import { createClipPlayer } from '@/services/voice/clipPlayer';
import { createSpeechSynthesizer } from '@/services/voice/speechSynthesizer';
import type { ClipPlayer, SpeechSynthesizer } from '@/services/voice/types';
import { createWorkoutRuntime } from '@/services/workout-runtime/workoutRuntime';

/** A clip by its key, or a synthesised line by its text. */
export type SpokenLine = { language: string; key?: string; text?: string };

declare global {
  interface Window {
    /** Everything that the coach has said since the page loaded. The browser tests read it. */
    spokenLines: SpokenLine[];
  }
}

/** Headless Chromium has no voices, so `?speech=silent` claims one for every language. */
const SILENT_SYNTHESIZER: SpeechSynthesizer = {
  findVoiceId: language => Promise.resolve(`silent-${language}`),
  speakText: (_request, onEnd) => onEnd('done'),
  stopSpeech: () => {},
};

function recordClips(clipPlayer: ClipPlayer): ClipPlayer {
  return {
    ...clipPlayer,
    playClip: (request, onEnd) => {
      window.spokenLines.push({ language: request.language, key: request.key });
      clipPlayer.playClip(request, onEnd);
    },
  };
}

function recordSpeech(synthesizer: SpeechSynthesizer): SpeechSynthesizer {
  return {
    ...synthesizer,
    speakText: (request, onEnd) => {
      window.spokenLines.push({ language: request.language, text: request.text });
      synthesizer.speakText(request, onEnd);
    },
  };
}

/** The phone's own voice services, which also run in a browser, with a log of what they say. */
export function createPreviewVoice(): Pick<
  Services,
  'clipPlayer' | 'speechSynthesizer' | 'workoutRuntime'
> {
  window.spokenLines = [];
  const isSpeechSilent = new URLSearchParams(location.search).get('speech') === 'silent';
  return {
    clipPlayer: recordClips(createClipPlayer()),
    speechSynthesizer: recordSpeech(
      isSpeechSilent ? SILENT_SYNTHESIZER : createSpeechSynthesizer(),
    ),
    workoutRuntime: createWorkoutRuntime(),
  };
}
