import './browser.css';
import { createStore } from 'zustand';
import { photos } from '@/services/photos/photos';
import { createReceiver } from '@/services/push/receiver';
import { browserPhotoFolder } from './browserPhotoFolder';
import { browserPictures } from './browserPictures';
import { browserPrinter, browserShareSheet } from './browserSharing';
import { scaleText } from './browserTextSize';
import { browserVoice } from './browserVoice';
import type { Device } from './device';
import { createFakePush } from './fakePush';
import { overlayState } from './overlay/state';
import { createSwitches } from './switches';

const SWITCHES_KEY = 'lyrid-dev/switches';

// Stored, because a phone remembers its permissions across launches.
const switches = createSwitches(
  JSON.parse(localStorage.getItem(SWITCHES_KEY) ?? '{}')
);
switches.subscribe((positions) =>
  localStorage.setItem(SWITCHES_KEY, JSON.stringify(positions))
);

const { fontScale } = switches.getState();
if (fontScale !== 1) scaleText(fontScale);

async function openTab(url: string, possible: boolean): Promise<void> {
  if (!possible) throw new Error(`Nothing is set to open ${url}`);
  window.open(url, '_blank', 'noopener');
}

/** Stand-ins for what a browser lacks. Storage goes by origin, so each origin is one phone. */
export const device: Device = {
  switches,
  secrets: {
    get: async (key) => localStorage.getItem(key),
    set: async (key, value) => localStorage.setItem(key, value),
    remove: async (key) => localStorage.removeItem(key),
  },
  links: {
    openInApp: (url) => openTab(url, switches.getState().links === 'app'),
    openInBrowser: (url) =>
      openTab(url, switches.getState().links !== 'nothing'),
    // The overlay is where the preview's permissions are changed.
    openSystemSettings: async () => overlayState.setState({ open: true }),
  },
  shareSheet: browserShareSheet,
  printer: browserPrinter,
  pictures: {
    ...browserPictures,
    download: (...picture) =>
      switches.getState().downloads === 'stall'
        ? new Promise(() => {})
        : browserPictures.download(...picture),
  },
  // A <video> element sends no headers, so the dev server takes them from the query.
  videoSource: (url, headers) => ({
    uri: `${url.replace('/media/', '/dev/media/')}?${new URLSearchParams(headers)}`,
  }),
  voice: browserVoice,
  screenReader: {
    state: createStore(() => ({ isOn: false })),
    say() {},
    focus() {},
  },
  keepAwake: () => () => {},
  photos,
  photoFolderOf: browserPhotoFolder,
  createPush: (shelf, connect) =>
    createFakePush(switches, createReceiver(shelf, connect)),
};
