import type { Difficulty } from '@/rules/schemas/pose';
import type { Status } from '@/rules/schemas/progress';
import type { TestLogin } from '../../testLogins';

export interface SampleProgress {
  /** The part of each level at each status, so that it fits a catalog of any size. */
  levels: Partial<Record<Difficulty, Record<Status, number>>>;
  /** By slug, for poses whose status is not left to that. */
  statuses?: Record<string, Status>;
  lastTrainedDaysAgo: number;
  favorites: string[];
  /** By slug. */
  notes: Record<string, string>;
}

export const SAMPLE_PROGRESS: Partial<Record<TestLogin, SampleProgress>> = {
  premium: {
    levels: {
      beginner: { mastered: 0.6, competent: 0.22, learning: 0.01 },
      intermediate: { mastered: 0.12, competent: 0.1, learning: 0.015 },
    },
    statuses: {
      gazelle: 'competent',
      'man-in-the-moon': 'competent',
      mermaid: 'competent',
      amazon: 'learning',
      'no-hands-gazelle': 'learning',
    },
    lastTrainedDaysAgo: 1,
    favorites: ['mermaid', 'gazelle', 'man-in-the-moon', 'amazon'],
    notes: {
      gazelle:
        'Press the straight leg down before leaning back. The left side is still wobbly.',
      mermaid: 'Hips forward, and look past the free hand.',
      amazon: 'Wear sleeves. The right arm tires first, so keep pushing down.',
    },
  },
  coach: {
    levels: {
      beginner: { mastered: 1, competent: 0, learning: 0 },
      intermediate: { mastered: 0.82, competent: 0.14, learning: 0 },
      advanced: { mastered: 0.35, competent: 0.25, learning: 0.05 },
    },
    lastTrainedDaysAgo: 2,
    favorites: ['wine-glass', 'no-hands-gazelle', 'back-balance'],
    notes: {
      delilah: 'Teach it on the low hoop first. Watch for a loose knee.',
      'back-balance':
        'Have students find the balance point with both hands on.',
    },
  },
  lapsed: {
    levels: {
      beginner: { mastered: 0.35, competent: 0.3, learning: 0.02 },
      intermediate: { mastered: 0, competent: 0.03, learning: 0.01 },
    },
    statuses: { amazon: 'learning' },
    lastTrainedDaysAgo: 24,
    favorites: ['delilah', 'amazon'],
    notes: {
      delilah: 'Straighten the arms before lowering the leg.',
      amazon: 'First try with a spotter. Keep the shoulder down.',
    },
  },
};
