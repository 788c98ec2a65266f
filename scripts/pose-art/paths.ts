import path from 'node:path';

const ROOT = path.resolve(__dirname, '../..');

export const SHAPES_FOLDER = path.join(ROOT, 'catalog/shapes');
export const MOVES_FOLDER = path.join(ROOT, 'catalog/moves');
export const SOLVED_FOLDER = path.join(ROOT, 'catalog/solved');
export const MEDIA_FOLDER = path.join(ROOT, 'catalog/media');
export const FACTS_FILE = path.join(ROOT, 'catalog/facts.json');
export const PREVIEW_FOLDER = path.join(ROOT, 'out');

/** What each pose or move has in its own folder under `MEDIA_FOLDER`. */
export const MEDIA_FILES = [
  '1.webp',
  '2.webp',
  '3.webp',
  'thumb.webp',
  'spin.mp4',
];
