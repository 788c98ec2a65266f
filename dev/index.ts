import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { App } from '@/App';
import type { Device } from './device';
import { Overlay } from './overlay/Overlay';
import { watchSession } from './overlay/state';
import { createDevServices } from './services';

// Required and not imported, because neither file loads on the other's platform.
const { device }: { device: Device } =
  Platform.OS === 'web' ? require('./browser') : require('./phone');

const { apiUrl, overlay } = globalThis.lyridPreview ?? {
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  overlay: true,
};
if (!apiUrl) throw new Error('Start the dev entry with `npm run dev`.');

const services = createDevServices(apiUrl, {
  ...device,
  secrets: watchSession(device.secrets),
});

const app = createElement(App, { services });

registerRootComponent(() =>
  overlay
    ? createElement(Overlay, { services, switches: device.switches }, app)
    : app
);
