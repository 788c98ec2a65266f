/** Picture sizes in pixels, all 4:5. */
export interface Size {
  width: number;
  height: number;
}

export const STILL: Size = { width: 960, height: 1200 };
/** Stills are drawn larger and scaled down, for smooth edges. */
export const MASTER: Size = { width: 1440, height: 1800 };
/** Fills a 160 pt card on a 3x screen. */
export const THUMBNAIL: Size = { width: 480, height: 600 };
export const CLIP: Size = { width: 576, height: 720 };
export const DRAFT: Size = { width: 480, height: 600 };

/** Mesh spacing in metres: as coarse as each size can be without showing it. */
export const MESH_CELL = { still: 0.007, clip: 0.012, draft: 0.014 };
