/**
 * Every reason the API gives for not doing something, with its HTTP status.
 * The wording is under `refusals` in the locale files. Schemas use these codes
 * as their messages, so a form and the server refuse in the same words.
 */
export const REFUSAL_STATUS = {
  invalid_request: 400,
  invalid_text: 400,
  invalid_email: 400,
  invalid_code: 400,
  invalid_identity: 400,
  invalid_music_link: 400,
  invalid_image: 400,
  invalid_receipt: 400,
  email_unconfirmed: 400,
  name_required: 400,
  name_too_long: 400,
  title_required: 400,
  title_too_long: 400,
  description_too_long: 400,
  cue_too_long: 400,
  label_required: 400,
  label_too_long: 400,
  invalid_hold: 400,
  music_title_too_long: 400,
  invalid_music_length: 400,
  own_name_too_long: 400,
  note_too_long: 400,
  too_many_items: 400,
  unknown_pose: 400,
  own_address: 400,
  message_too_long: 400,
  reply_too_long: 400,
  class_name_too_long: 400,
  class_too_large: 400,
  entry_note_too_long: 400,
  invalid_day: 400,
  signed_out: 401,
  premium_required: 403,
  premium_pose: 403,
  flow_limit: 403,
  flow_read_only: 403,
  link_paused: 403,
  not_found: 404,
  flow_gone: 404,
  share_gone: 404,
  class_gone: 404,
  link_gone: 404,
  entry_gone: 404,
  owner_blocked: 409,
  purchase_of_other_account: 409,
  too_many_classes: 409,
  too_many_replies: 409,
  too_many_recipients: 409,
  too_many_covers: 409,
  too_many_pictures: 409,
  too_many_flows: 409,
  too_many_steps: 409,
  too_many_entries: 409,
  too_large: 413,
  image_too_large: 413,
  too_many_requests: 429,
  too_many_shares: 429,
  too_many_shares_to_address: 429,
  server_error: 500,
  mail_unavailable: 503,
  store_unavailable: 503,
} as const;

export type RefusalCode = keyof typeof REFUSAL_STATUS;

export function isRefusalCode(value: unknown): value is RefusalCode {
  return typeof value === 'string' && Object.hasOwn(REFUSAL_STATUS, value);
}

/** Thrown by a route to refuse, and by the app's API client on hearing it. */
export class Refusal extends Error {
  readonly code: RefusalCode;

  constructor(code: RefusalCode) {
    super(code);
    this.code = code;
  }
}

export function wasRefused(error: unknown, code: RefusalCode): boolean {
  return error instanceof Refusal && error.code === code;
}

/** Thrown by the app's API client when the API gave no verdict at all, as with no signal. */
export class NoAnswer extends Error {}

/** The request's user has signed out. Whoever holds the phone now must learn nothing of it. */
export class Abandoned extends NoAnswer {}

/** The request was not made, because the server lacks an edit of its flow. */
export class NotSynced extends NoAnswer {}
