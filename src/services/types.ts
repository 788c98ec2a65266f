import type { VideoSource } from 'expo-video';
import type { View } from 'react-native';
import type { StoreApi } from 'zustand/vanilla';
import type { Language } from '@/rules/languages';
import type { WantedPicture } from '@/rules/offlinePictures';
import type { Plan } from '@/rules/schemas/account';
import type { DeviceToken, PhonePlatform } from '@/rules/schemas/device';
import type { ProviderName, ProviderSignIn } from '@/rules/schemas/signIn';
import type { Paper } from '@/rules/sharing/sheet/styles';
import type { SecretStore } from '@/storage/types';
import type { AnyPush, PushTarget } from './push/message';

/** Everything the app needs from the phone that an entry point chooses. */
export interface Services {
  /** With no trailing slash. */
  apiUrl: string;
  platform: PhonePlatform;
  /** The installed version, if the phone tells it. */
  appVersion: string | undefined;
  secrets: SecretStore;
  billing: Billing;
  push: Push;
  photos: Photos;
  photoFolderOf: (userId: string) => PhotoFolder;
  links: Links;
  shareSheet: ShareSheet;
  printer: Printer;
  pictures: Pictures;
  /** A provider that is not configured is absent, and shows no button. */
  identityProviders: Partial<Record<ProviderName, IdentityProvider>>;
  /** What the player needs in order to play a video that wants these headers. */
  videoSource: (url: string, headers: Record<string, string>) => VideoSource;
  voice: Voice;
  screenReader: ScreenReader;
  /** Keeps the screen on while the app is in front, until its result is called. */
  keepAwake: () => () => void;
}

export interface Offer {
  plan: Plan;
  /** In the currency's main unit: 4.99. */
  price: number;
  /** ISO 4217: "EUR". */
  currency: string;
}

/** The store's proof of a subscription. Only the server can turn it into Premium. */
export interface StoreReceipt {
  /** Apple gives none for a pending purchase. */
  receipt?: string;
  /** It waits for a parent's approval, or for a slow payment. */
  pending?: boolean;
  /** It was bought for the account that is signed in. */
  own?: boolean;
}

/** The phone's store. A method rejects when the store fails. */
export interface Billing {
  /** Empty when no store is connected. */
  getOffers: () => Promise<Offer[]>;
  /** Null when the buyer cancels. */
  purchase: (plan: Plan) => Promise<StoreReceipt | null>;
  /** Null when there is nothing to restore. */
  restore: () => Promise<StoreReceipt | null>;
  /** What this install already holds, such as a renewal. It shows no store dialog. */
  getEntitlement: () => Promise<StoreReceipt | null>;
  /** Hears when `getEntitlement` may have a new answer. */
  onChange?: (callback: () => void) => Unsubscribe;
}

export type PushPermission = 'granted' | 'askable' | 'denied';

type Unsubscribe = () => void;

export interface Push {
  permission: () => Promise<PushPermission>;
  /** Shows the system's prompt. */
  requestPermission: () => Promise<PushPermission>;
  /** This install's token, or null without permission. It never prompts. */
  register: () => Promise<DeviceToken | null>;
  /** Forgets the token, and takes the account's notifications off the phone. */
  unregister: () => Promise<void>;
  /** Hears pushes while the app is in front. */
  onReceive: (callback: (push: AnyPush) => void) => Unsubscribe;
  /** Hears that the inbox has changed, also without permission. It is called again if it rejects. */
  onInboxChange: (fetchInbox: () => Promise<void>) => Unsubscribe;
  /** Hears each tap on a system notification once, the one that launched the app too. */
  onOpen: (callback: (target: PushTarget) => void) => Unsubscribe;
  setBadge: (count: number) => Promise<void>;
}

export type PhotoSource = 'library' | 'camera';

/** A cover is cropped to 16:9. */
export type PhotoShape = 'cover' | 'whole';

export type PhotoPick =
  /** An upright JPEG within the size limit, in a place that the system may empty. */
  | { outcome: 'picked'; uri: string }
  | { outcome: 'cancelled' }
  | { outcome: 'denied' };

export interface Photos {
  pick: (source: PhotoSource, shape: PhotoShape) => Promise<PhotoPick>;
  /** The photo that was being taken when the system killed the app, if any. */
  recover: (shape: PhotoShape) => Promise<PhotoPick>;
}

/** One user's picked photos, until the server has them. */
export interface PhotoFolder {
  /** Takes the file in, and gives the key that it goes by on this phone. */
  add: (jpegUri: string) => Promise<string>;
  /** The same for a file that stays where it is. */
  addCopy: (jpegUri: string) => string;
  uriOf: (key: string) => string;
  /** The body for `POST /media`. */
  formOf: (key: string) => Promise<FormData>;
  keepOnly: (keys: string[]) => Promise<void>;
}

/** Each rejects when the phone cannot open it. */
export interface Links {
  /** Lets the system choose the installed app for an https link. */
  openInApp: (url: string) => Promise<void>;
  openInBrowser: (url: string) => Promise<void>;
  openSystemSettings: () => Promise<void>;
}

/** The system's share sheet. It never tells whether anything was sent: the user may just close it. */
export interface ShareSheet {
  sendText: (text: string) => Promise<void>;
  sendFile: (file: {
    name: string;
    mimeType: string;
    text: string;
  }) => Promise<void>;
  /** Erases the last export or PDF, which was kept for the app that took it. */
  forgetFiles: () => Promise<void>;
}

export interface Printout {
  html: string;
  paper: Paper;
  /** For its file, with no extension. */
  name: string;
}

/** Works offline. Neither `print` nor `savePdf` tells whether the user went through with it. */
export interface Printer {
  /** What a printout must call this kept picture. */
  pictureAddress: (fileUri: string) => Promise<string>;
  /** The same for a bundled font. */
  fontAddress: (font: number) => Promise<string>;
  print: (printout: Printout) => Promise<void>;
  /** Offers the PDF in the share sheet. */
  savePdf: (printout: Printout) => Promise<void>;
}

export interface Identity {
  proof: ProviderSignIn;
  /** Where a code can be mailed, should the server ask for one. */
  email?: string;
}

export interface IdentityProvider {
  /** Shows Apple's or Google's own sheet. Null when the user cancels. */
  signIn: () => Promise<Identity | null>;
}

/** The API's pictures that are files on this phone, by media key. */
export interface Pictures {
  keys: () => string[];
  uriOf: (key: string) => string | undefined;
  /** Whether the picture is now kept. One that was cut short or aborted is not. Rejects when the disk fails. */
  download: (
    picture: WantedPicture,
    source: { uri: string; headers: Record<string, string> },
    signal: AbortSignal
  ) => Promise<boolean>;
  /** Keeps a copy of a photo that was just uploaded as this key. It never throws. */
  adopt: (key: string, fileUri: string) => void;
  remove: (keys: string[]) => void;
  /** Empties expo-image's cache of the pictures that were only looked at. */
  forgetSeen: () => Promise<void>;
  /** Leaves only the public pictures. */
  forgetPrivate: () => Promise<void>;
}

/** The phone's own speech. It never stops the user's music, and never rejects. */
export interface Voice {
  speaks: (language: Language) => Promise<boolean>;
  /** Follows what is still being said. It is quiet in a language that the phone lacks. */
  say: (text: string, language: Language) => void;
  /** Cuts off what is being said, and drops what waits. */
  stop: () => void;
}

/** VoiceOver or TalkBack. */
export interface ScreenReader {
  state: StoreApi<{ isOn: boolean }>;
  /** Follows what is still being read. */
  say: (text: string) => void;
  focus: (view: View) => void;
}
