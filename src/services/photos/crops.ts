import { COVER_ASPECT } from '@/theme';

/** A cover is at most 1600 by 900, which is within the upload limit even uncompressed. */
const MAX_WIDTH = 1600;

/** At this size, an account has room for well over a thousand photos. */
const LONGEST_UNCROPPED_SIDE = 1280;

interface Size {
  width: number;
  height: number;
}

interface Crop {
  area: Size & { originX: number; originY: number };
  /** What the area is scaled to. A small photo is not enlarged. */
  size: Size;
}

/** The largest 16:9 area in the middle of an upright photo, in whole pixels. */
export function coverCrop(photo: Size): Crop {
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

/** All of an upright photo. */
export function noCrop({ width, height }: Size): Crop {
  const scale = Math.min(1, LONGEST_UNCROPPED_SIDE / Math.max(width, height));
  return {
    area: { originX: 0, originY: 0, width, height },
    size: {
      width: Math.round(width * scale),
      height: Math.round(height * scale),
    },
  };
}

function coverOfWidth(width: number): Size {
  return { width, height: Math.round(width / COVER_ASPECT) };
}
