import path from 'node:path';

const ROOT = path.resolve(__dirname, '../..');

export const SHAPES_FOLDER = path.join(ROOT, 'catalog/shapes');
export const SOLVED_FOLDER = path.join(ROOT, 'catalog/solved');
export const MEDIA_FOLDER = path.join(ROOT, 'catalog/media');
export const PREVIEW_FOLDER = path.join(ROOT, 'out');

/** What each pose has in its own folder under `MEDIA_FOLDER`. */
export const MEDIA_FILES = [
  '1.webp',
  '2.webp',
  '3.webp',
  'thumb.webp',
  'spin.mp4',
];
