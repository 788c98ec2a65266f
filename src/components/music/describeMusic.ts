import type { TFunction } from 'i18next';
import { formatTime } from '@/rules/flows/times';
import type { MusicLink } from '@/rules/music';

export const MUSIC_SERVICES = { spotify: 'Spotify', youtube: 'YouTube' };

/** "YouTube video, starts at 0:42", or why the link is unlikely to play. */
export function describeMusic(
  { kind, content, startSeconds, fault }: MusicLink,
  t: TFunction
): string {
  if (fault) return t(`music.fault.${fault}`);
  const what = t(`music.content.${content}`, { service: MUSIC_SERVICES[kind] });
  return startSeconds
    ? t('music.withStart', { what, time: formatTime(startSeconds) })
    : what;
}
