import type { VideoSource } from 'expo-video';

/** The phone's player sends the headers itself, and a media key's bytes never change. */
export function videoSource(
  uri: string,
  headers: Record<string, string>
): VideoSource {
  return { uri, headers, useCaching: true };
}
