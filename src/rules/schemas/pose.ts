import type { Language } from '../languages';

/** Easiest first. */
export const DIFFICULTIES = ['beginner', 'intermediate', 'advanced'] as const;

export type Difficulty = (typeof DIFFICULTIES)[number];

type Translated = { en: string } & Partial<Record<Language, string>>;

export interface Pose {
  id: string;
  slug: string;
  names: Translated;
  alt_names: string[];
  difficulty: Difficulty;
  description: Translated;
  photo_keys: string[];
  video_key: string | null;
  thumb_key: string;
  /** Teaching order within the level. */
  sort_order: number;
  added_at: string;
  published: boolean;
}

export interface CatalogChanges {
  poses: Pose[];
  /** Sent back as `since` to get only what changed afterwards. */
  cursor: string;
}
