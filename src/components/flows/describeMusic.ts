import type { TFunction } from 'i18next';
import { formatStartTime, type MusicLink } from '@/rules/music';

export const MUSIC_SERVICES = { spotify: 'Spotify', youtube: 'YouTube' };

/** "YouTube video, starts at 0:42". */
export function describeMusic(
  { kind, content, startSeconds }: MusicLink,
  t: TFunction
): string {
  const what = t(`music.content.${content}`, { service: MUSIC_SERVICES[kind] });
  return startSeconds
    ? t('music.withStart', { what, time: formatStartTime(startSeconds) })
    : what;
}
