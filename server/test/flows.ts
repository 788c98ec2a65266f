import { randomUUID } from 'node:crypto';
import type { Pool } from 'pg';
import sharp from 'sharp';
import type { FlowList, Uploaded } from '@/rules/schemas/answers';
import type { Flow, NewFlow } from '@/rules/schemas/flow';
import { BLANK_ITEM, type FlowItem } from '@/rules/schemas/flowItem';
import type { Inbox, ReceivedShare, SentShare } from '@/rules/schemas/share';
import type { HttpClient } from './http';

/** A stamp so many minutes from now. The past is negative. */
export function minutesFromNow(minutes: number): string {
  return new Date(Date.now() + minutes * 60_000).toISOString();
}

export function itemsOf(...poses: { id: string }[]): FlowItem[] {
  return poses.map(({ id }) => ({
    ...BLANK_ITEM,
    id: randomUUID(),
    pose_id: id,
  }));
}

export function textStep(label: string): FlowItem {
  return { ...BLANK_ITEM, id: randomUUID(), label };
}

/** A body for POST /flows, written an hour ago so that later edits win. */
export function newFlow(fields: Partial<NewFlow> = {}): NewFlow {
  return {
    id: randomUUID(),
    title: 'Warm-up',
    type: 'warmup',
    updated_at: minutesFromNow(-60),
    ...fields,
  };
}

export function createFlow(
  owner: HttpClient,
  fields?: Partial<NewFlow>
): Promise<Flow> {
  return accepted(owner.post<Flow>('/flows', newFlow(fields)));
}

/** Fills an account straight in the database, which knows none of the account's limits. */
export async function insertFlows(
  pool: Pool,
  ownerId: string,
  flows: number,
  itemsEach: number
): Promise<void> {
  await pool.query(
    `WITH added AS (
       INSERT INTO flows (owner_id, title, type)
       SELECT $1, 'Drills', 'training' FROM generate_series(1, $2) RETURNING id
     )
     INSERT INTO flow_items (flow_id, position, label)
     SELECT id, position, 'Step' FROM added, generate_series(0, $3 - 1) position`,
    [ownerId, flows, itemsEach]
  );
}

export async function flowsOf(owner: HttpClient): Promise<Flow[]> {
  return (await accepted(owner.get<FlowList>('/flows'))).flows;
}

export function shareFlow(
  owner: HttpClient,
  flowId: string,
  recipient_email: string
): Promise<SentShare> {
  return accepted(
    owner.post<SentShare>(`/flows/${flowId}/shares`, { recipient_email })
  );
}

export async function inboxOf(user: HttpClient): Promise<ReceivedShare[]> {
  return (await accepted(user.get<Inbox>('/inbox'))).shares;
}

/** A body for POST /media. */
export function fileForm(bytes: Uint8Array): FormData {
  const form = new FormData();
  form.append(
    'file',
    new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' }),
    'cover.jpg'
  );
  return form;
}

export function blankPicture(
  width: number,
  height: number
): ReturnType<typeof sharp> {
  return sharp({ create: { width, height, channels: 3, background: 'gold' } });
}

/** Gives the key of a newly uploaded cover. */
export async function uploadCover(owner: HttpClient): Promise<string> {
  const form = fileForm(await blankPicture(160, 90).jpeg().toBuffer());
  return (await accepted(owner.post<Uploaded>('/media', form))).key;
}

/** The answer's body. A refusal throws. */
export async function accepted<Body>(
  request: Promise<{ status: number; body: Body }>
): Promise<Body> {
  const { status, body } = await request;
  if (status !== 200)
    throw new Error(`The API answered ${status}: ${JSON.stringify(body)}`);
  return body;
}
