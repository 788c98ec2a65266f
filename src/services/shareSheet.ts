import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { ShareSheet } from './types';

/** The last file stays until the next one, since another app may still be reading it. */
export function outgoingFile(name: string): File {
  const folder = removeOutgoingFolder();
  folder.create();
  return new File(folder, name);
}

function removeOutgoingFolder(): Directory {
  const folder = new Directory(Paths.cache, 'outgoing');
  if (folder.exists) folder.delete();
  return folder;
}

export const shareSheet: ShareSheet = {
  async sendText(message) {
    await Share.share({ message });
  },
  async sendFile({ name, mimeType, text }) {
    const file = outgoingFile(name);
    file.create();
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
  async forgetFiles() {
    removeOutgoingFolder();
  },
};
