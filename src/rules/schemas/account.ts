import * as z from 'zod';
import { LANGUAGES } from '../languages';
import { LIMITS } from '../limits';
import { line, refuse, stamp, storableText } from './fields';

export const THEMES = ['light', 'dark', 'system'] as const;

export const displayNameSchema = line(
  LIMITS.displayName,
  'name_too_long'
).refine((name) => name !== '', refuse('name_required'));

export const settingsSchema = z.object({
  display_name: displayNameSchema,
  language: z.enum(['system', ...LANGUAGES]),
  theme: z.enum(THEMES),
  push_enabled: z.boolean(),
});

export const profileChangeSchema = settingsSchema
  .partial()
  .extend({ updated_at: stamp.optional() });

export const receiptSchema = z.object({
  receipt: storableText.min(1).max(100_000),
});

export type Settings = z.output<typeof settingsSchema>;
export type ProfileChange = z.output<typeof profileChangeSchema>;

export interface Profile extends Settings {
  id: string;
  email: string;
  created_at: string;
  /** The newest of the profile's field stamps. */
  updated_at: string;
}

export type Plan = 'monthly' | 'yearly';

export type Tier = 'free' | 'premium' | 'lapsed';

export interface Entitlement {
  /**
   * As of the server's answer. The phone keeps it until the next one, since a
   * subscription renews while the phone is offline.
   */
  tier: Tier;
  premium: boolean;
  plan: Plan | null;
  expires_at: string | null;
}

export interface Me {
  profile: Profile;
  entitlement: Entitlement;
}
