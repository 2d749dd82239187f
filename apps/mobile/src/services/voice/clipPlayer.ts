import { createAudioPlayer, type AudioPlayer, type AudioStatus } from 'expo-audio';
import { getClipAsset } from './clipAssets';
import type { ClipPlayer, PlaybackCallback } from './types';

export function createClipPlayer(): ClipPlayer {
  let player: AudioPlayer | null = null;
  let onClipEnd: PlaybackCallback | null = null;

  function createPlayer(): AudioPlayer {
    // Otherwise iOS deactivates the session after each clip, which also stops synthesised speech.
    const newPlayer = createAudioPlayer(null, { keepAudioSessionActive: true });
    newPlayer.addListener('playbackStatusUpdate', handleStatus);
    return newPlayer;
  }

  function handleStatus(status: AudioStatus): void {
    if (!player || !onClipEnd) return;
    // A finish event at position 0 was queued by the previous clip.
    const hasFinished = status.didJustFinish && player.currentTime > 0;
    if (!hasFinished && !status.error) return;
    const onEnd = onClipEnd;
    stopClip();
    onEnd(hasFinished ? 'done' : 'failed');
  }

  function stopClip(): void {
    if (!player || !onClipEnd) return;
    onClipEnd = null;
    player.pause();
    // iOS resumes a paused player after a call, so the source must be unloaded too.
    player.replace(null);
  }

  return {
    playClip({ language, key, volume }, onEnd) {
      stopClip();
      const asset = getClipAsset(language, key);
      if (asset === undefined) return onEnd('failed');
      try {
        player ??= createPlayer();
        player.replace(asset);
        player.volume = volume;
        player.play();
        onClipEnd = onEnd;
      } catch (error) {
        console.warn(`Cannot play clip ${language}/${key}`, error);
        onEnd('failed');
      }
    },
    stopClip,
    releasePlayer() {
      stopClip();
      player?.release();
      player = null;
    },
  };
}
