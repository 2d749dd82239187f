import { createCuePlayback, type PlaybackSettings, type VoiceServices } from './cuePlayback';

const TIMEOUT_CHECK_INTERVAL_MS = 250;

let endActivePreview: (() => void) | null = null;

/**
 * Plays one line outside a workout, replacing any running preview. Resolves when the line has
 * ended, failed, timed out or been stopped. Never rejects.
 */
export function previewCue(
  services: VoiceServices,
  settings: PlaybackSettings,
  key: string,
): Promise<void> {
  endActivePreview?.();
  return new Promise(resolve => {
    const playback = createCuePlayback(services, settings, key);
    const startMs = performance.now();
    const interval = setInterval(() => {
      if (performance.now() - startMs >= playback.getTimeoutMs()) stopPreview(services);
    }, TIMEOUT_CHECK_INTERVAL_MS);
    endActivePreview = () => {
      endActivePreview = null;
      clearInterval(interval);
      playback.stopPlayback();
      resolve();
    };
    playback.startPlayback(() => stopPreview(services));
  });
}

/** Does nothing without a running preview, so it cannot disturb a workout. */
export function stopPreview({ clipPlayer }: VoiceServices): void {
  if (!endActivePreview) return;
  endActivePreview();
  clipPlayer.releasePlayer();
}
