import { COVER_ASPECT } from '@/theme';

/** A cover is at most 1600 by 900, which is within the upload limit even uncompressed. */
const MAX_WIDTH = 1600;

interface Size {
  width: number;
  height: number;
}

interface CoverCrop {
  area: Size & { originX: number; originY: number };
  /** What the area is scaled to. A small photo is not enlarged. */
  size: Size;
}

/** The largest 16:9 area in the middle of an upright photo, in whole pixels. */
export function coverCrop(photo: Size): CoverCrop {
  const kept = coverOfWidth(
    Math.min(photo.width, Math.floor(photo.height * COVER_ASPECT))
  );
  return {
    area: {
      ...kept,
      originX: Math.floor((photo.width - kept.width) / 2),
      originY: Math.floor((photo.height - kept.height) / 2),
    },
    size: coverOfWidth(Math.min(kept.width, MAX_WIDTH)),
  };
}

function coverOfWidth(width: number): Size {
  return { width, height: Math.round(width / COVER_ASPECT) };
}
