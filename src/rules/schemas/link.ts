import * as z from 'zod';
import { id, refuse } from './fields';

/** 128 random bits. Hex, since messengers read `_` as italics and drop a last `-`. */
export const linkTokenSchema = z
  .string()
  // A link that ends a sentence may bring its punctuation along.
  .overwrite((text) => text.toLowerCase().replace(/\W{1,4}$/, ''))
  .regex(/^[\da-f]{32}$/, refuse('link_gone'));

export const flowLinkSchema = z.object({
  /** Null while the link is off. */
  url: z.string().nullable(),
});

export const linkRequestSchema = z.object({
  /** A share of the flow. It ends, and so does the link that its recipient knows. */
  revoke: id.optional(),
});

/** What the app shows before it asks whether to join. */
export const linkPreviewSchema = z.object({
  owner_name: z.string(),
  flow_title: z.string(),
  step_count: z.int(),
  /** Set when the flow is the caller's own. */
  own_flow_id: id.nullable(),
  /** Set when the flow is in the caller's inbox already. */
  share_id: id.nullable(),
});

export function linkUrl(apiUrl: string, token: string): string {
  return `${apiUrl}/f/${token}`;
}

export function tokenOfLink({ url }: FlowLink): string | null {
  return url?.split('/').at(-1) ?? null;
}

export type FlowLink = z.output<typeof flowLinkSchema>;
export type LinkPreview = z.output<typeof linkPreviewSchema>;
