import type { ShareSheet } from '@/services/types';

/** A page has no share sheet. Text goes to the clipboard, and a file is downloaded. */
export const browserShareSheet: ShareSheet = {
  sendText: (text) => navigator.clipboard.writeText(text),
  async sendFile({ name, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
  },
};
