import * as z from 'zod';
import { LANGUAGES } from '../languages';
import { LIMITS } from '../limits';
import { id, line, refuse, stamp, storableText, time } from './fields';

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
  /** Mail about shares. It is sent only while `push_enabled` is on too. */
  mail_enabled: z.boolean(),
});

export const profileChangeSchema = settingsSchema.partial().extend({
  updated_at: stamp.optional(),
  /** What "system" stands for on the phone. It words the user's mail. */
  phone_language: z.enum(LANGUAGES).optional(),
});

export const receiptSchema = z.object({
  receipt: storableText.min(1).max(100_000),
  /** Takes the purchase from the account that has it. */
  move: z.boolean().optional(),
});

const profileSchema = settingsSchema.extend({
  id,
  email: z.string(),
  created_at: time,
  /** The newest of the profile's field stamps. */
  updated_at: time,
});

export const entitlementSchema = z.object({
  /**
   * As of the server's answer. The phone keeps it until the next one, since a
   * subscription renews while the phone is offline.
   */
  tier: z.enum(['free', 'premium', 'lapsed']),
  premium: z.boolean(),
  plan: z.enum(['monthly', 'yearly']).nullable(),
  expires_at: time.nullable(),
  /** Present only when a running subscription will not simply renew at `expires_at`. */
  renewal: z.enum(['off', 'failed', 'unconfirmed']).optional(),
});

export const meSchema = z.object({
  profile: profileSchema,
  entitlement: entitlementSchema,
});

export const signedInSchema = meSchema.extend({ token: z.string() });

export type Settings = z.output<typeof settingsSchema>;
export type ProfileChange = z.output<typeof profileChangeSchema>;
export type Profile = z.output<typeof profileSchema>;
export type Entitlement = z.output<typeof entitlementSchema>;
export type Plan = NonNullable<Entitlement['plan']>;
export type Tier = Entitlement['tier'];
export type Me = z.output<typeof meSchema>;
