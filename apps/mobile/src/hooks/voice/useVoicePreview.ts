import { useEffect, useRef, useState } from 'react';
import { resolveVoiceSettings, type VoiceProfile } from '@/application/profile/voiceSettings';
import { previewCue, stopPreview } from '@/application/voice/preview';
import { useAppContext } from '../app/useAppContext';

type VoicePreview = { isPlaying: boolean; playPreview: (voice: VoiceProfile, key: string) => void };

/** Plays one line at a time. A newer request or an unmount stops it. */
export function useVoicePreview(): VoicePreview {
  const context = useAppContext();
  const [isPlaying, setIsPlaying] = useState(false);
  const latestRequestId = useRef(0);

  useEffect(
    () => () => {
      latestRequestId.current += 1;
      stopPreview(context);
    },
    [context],
  );

  async function runPreview(voice: VoiceProfile, key: string): Promise<void> {
    const requestId = ++latestRequestId.current;
    setIsPlaying(true);
    const settings = await resolveVoiceSettings(context, voice);
    if (requestId !== latestRequestId.current) return;
    await previewCue(context, settings, key);
    if (requestId === latestRequestId.current) setIsPlaying(false);
  }

  return { isPlaying, playPreview: (voice, key) => void runPreview(voice, key) };
}
