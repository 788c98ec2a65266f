import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { PAPER_MARGIN, PAPERS } from '@/rules/sharing/sheet/styles';
import { outgoingFile } from './shareSheet';
import type { Printer, Printout } from './types';

/** For iOS. Android takes them from the page's own styles. */
const MARGINS = {
  top: PAPER_MARGIN,
  right: PAPER_MARGIN,
  bottom: PAPER_MARGIN,
  left: PAPER_MARGIN,
};

async function dataUrl(fileUri: string, type: string): Promise<string> {
  return `data:${type};base64,${await new File(fileUri).base64()}`;
}

async function writePdf(
  { html, paper }: Printout,
  name: string
): Promise<string> {
  const options = { html, ...PAPERS[paper], margins: MARGINS };
  const written = new File((await printToFileAsync(options)).uri);
  const pdf = outgoingFile(`${name}.pdf`);
  written.moveSync(pdf);
  return pdf.uri;
}

/** iOS rejects when the user closes its dialog. */
function passOverCancelled(error: { code?: string }): void {
  if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
}

// iOS prints no file that a page points to, so pictures and fonts go inside it.
export const printer: Printer = {
  pictureAddress: (fileUri) => dataUrl(fileUri, 'image/webp'),
  async fontAddress(font) {
    const { localUri, uri } = await Asset.fromModule(font).downloadAsync();
    return dataUrl(localUri ?? uri, 'font/ttf');
  },
  async print(printout) {
    const uri = await writePdf(printout, 'Lyrid');
    await printAsync({ uri }).catch(passOverCancelled);
  },
  async savePdf(printout) {
    const uri = await writePdf(printout, printout.name);
    await shareAsync(uri, { mimeType: 'application/pdf' });
  },
};
