import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer, type VideoSource } from 'expo-video';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

const POSITION_EVERY_SECONDS = 0.1;
/** A player gives no error for a long time when the server goes silent. */
export const LONGEST_LOAD_MS = 15_000;

interface Playback {
  player: VideoPlayer;
  isLoading: boolean;
  isPaused: boolean;
  setPaused: (paused: boolean) => void;
  /** From 0 at the start to 1 at the end. */
  position: number;
  /** Goes to a position and holds that frame. */
  seek: (position: number) => void;
}

/** Loops a video without sound. */
export function usePlayback(source: VideoSource, onFail: () => void): Playback {
  const player = useVideoPlayer(source, (created) => {
    created.loop = true;
    created.muted = true;
    // iOS would otherwise stop the user's music, even for a muted video.
    created.audioMixingMode = 'mixWithOthers';
    created.timeUpdateEventInterval = POSITION_EVERY_SECONDS;
  });
  const { status } = useEvent(player, 'statusChange', {
    status: player.status,
  });
  const [isPaused, setPaused] = useState(false);
  const [position, setPosition] = useState(0);

  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    if (!isPaused && player.duration > 0)
      setPosition(currentTime / player.duration);
  });

  useEffect(() => {
    if (isPaused) {
      player.pause();
      return undefined;
    }
    player.play();
    // The system pauses it in the background.
    const listener = AppState.addEventListener(
      'change',
      (state) => state === 'active' && player.play()
    );
    return () => listener.remove();
  }, [player, isPaused]);

  const fail = useEffectEvent(onFail);
  useEffect(() => {
    if (status === 'readyToPlay') return undefined;
    const timer = setTimeout(
      () => fail(),
      status === 'error' ? 0 : LONGEST_LOAD_MS
    );
    return () => clearTimeout(timer);
  }, [status]);

  return {
    player,
    isLoading: status !== 'readyToPlay',
    isPaused,
    setPaused,
    position,
    seek(next) {
      setPaused(true);
      setPosition(next);
      moveTo(player, next);
    },
  };
}

/** Not `seekBy`, which may stop at the nearest keyframe. */
function moveTo(player: VideoPlayer, position: number): void {
  if (player.duration > 0) player.currentTime = position * player.duration;
}
