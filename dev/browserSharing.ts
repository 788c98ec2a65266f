import { Asset } from 'expo-asset';
import type { Printer, Printout, ShareSheet } from '@/services/types';

/** A page has no share sheet. Text goes to the clipboard, and a file is downloaded. */
export const browserShareSheet: ShareSheet = {
  sendText: (text) => navigator.clipboard.writeText(text),
  async sendFile({ name, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
  },
  forgetFiles: async () => {},
};

/** The browser's own dialog both prints and saves a PDF. */
async function printInFrame({ html }: Printout): Promise<void> {
  document.getElementById('printout')?.remove();
  const frame = document.createElement('iframe');
  frame.id = 'printout';
  frame.style.cssText = 'position: fixed; visibility: hidden';
  frame.srcdoc = html;
  frame.onload = () => frame.contentWindow?.print();
  document.body.append(frame);
}

export const browserPrinter: Printer = {
  pictureAddress: async (uri) => uri,
  fontAddress: async (font) => Asset.fromModule(font).uri,
  print: printInFrame,
  savePdf: printInFrame,
};
