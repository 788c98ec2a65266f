import { EventEmitter } from 'expo';
import type { VideoPlayerEvents, VideoPlayerStatus } from 'expo-video';
import { useState } from 'react';

/** Stands in for expo-video's player, with a clip of eight seconds. */
class Player extends EventEmitter<VideoPlayerEvents> {
  status: VideoPlayerStatus = 'readyToPlay';
  playing = false;
  currentTime = 0;
  duration = 8;

  play() {
    this.playing = true;
  }

  pause() {
    this.playing = false;
  }

  report(status: VideoPlayerStatus) {
    this.status = status;
    this.emit('statusChange', { status });
  }
}

export const video = {
  VideoView: 'VideoView',
  useVideoPlayer(source: unknown, setUp: (player: Player) => void) {
    const [player] = useState(() => {
      const created = Object.assign(new Player(), { source });
      setUp(created);
      return created;
    });
    return player;
  },
};
