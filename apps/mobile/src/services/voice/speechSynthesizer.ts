import { getAvailableVoicesAsync, speak, stop, type Voice } from 'expo-speech';
import type { SpeechSynthesizer } from './types';
import { getLanguageCode, selectVoiceId } from './voiceSelection';

/** Android lists its voices only once the engine has started, which may never happen. */
const VOICE_LIST_TIMEOUT_MS = 2000;

function listVoices(): Promise<Voice[]> {
  return new Promise(resolve => {
    const timeout = setTimeout(() => resolve([]), VOICE_LIST_TIMEOUT_MS);
    getAvailableVoicesAsync()
      .then(resolve, () => resolve([]))
      .finally(() => clearTimeout(timeout));
  });
}

export function createSpeechSynthesizer(): SpeechSynthesizer {
  return {
    findVoiceId: async language => selectVoiceId(await listVoices(), language),
    speakText({ language, voiceId, text, volume }, onEnd) {
      speak(text, {
        // Android rejects a tag with a region and then uses the device language.
        language: getLanguageCode(language),
        voice: voiceId,
        volume,
        // The app's session plays in the background and with the iOS silent switch on.
        useApplicationAudioSession: true,
        onDone: () => onEnd('done'),
        onError: () => onEnd('failed'),
      });
    },
    stopSpeech() {
      stop().catch(error => console.warn('Cannot stop speech synthesis', error));
    },
  };
}
