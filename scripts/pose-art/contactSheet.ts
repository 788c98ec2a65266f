/** Lays out preview pictures for looking at. */
import sharp from 'sharp';

export interface PoseViews {
  label: string;
  views: Buffer[];
}

export const POSES_PER_SHEET = 6;
const POSES_ACROSS = 2;
const VIEWS_ACROSS = 3;
const STRIP_WIDTH = 960;
const LABEL_HEIGHT = 30;
const GUTTER = 12;
const BACKGROUND = '#000000';

/** Views side by side, three to a row, as a PNG. */
export const stripOf = (views: Buffer[]): Promise<Buffer> =>
  sharp(views, { join: { across: VIEWS_ACROSS } })
    .png({ compressionLevel: 1 })
    .toBuffer();

async function labelledStrip({ label, views }: PoseViews): Promise<Buffer> {
  const caption = `<svg width="${STRIP_WIDTH}" height="${LABEL_HEIGHT}">
    <text x="8" y="22" font-family="sans-serif" font-size="22"
      fill="white">${label}</text>
  </svg>`;
  return sharp(await stripOf(views))
    .resize({ width: STRIP_WIDTH })
    .extend({ top: LABEL_HEIGHT, background: BACKGROUND })
    .composite([{ input: Buffer.from(caption), left: 0, top: 0 }])
    .png({ compressionLevel: 1 })
    .toBuffer();
}

/** Several poses' labelled strips on one PNG. */
export async function sheetOf(poses: PoseViews[]): Promise<Buffer> {
  const strips = await Promise.all(poses.map(labelledStrip));
  if (strips.length === 1) return strips[0];
  const join = { across: POSES_ACROSS, shim: GUTTER, background: BACKGROUND };
  return sharp(strips, { join }).png().toBuffer();
}
