import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import type { Flow, NewFlow } from '@/rules/schemas/flow';
import { BLANK_ITEM, type FlowItem } from '@/rules/schemas/flowItem';
import type { ReceivedShare, SentShare } from '@/rules/schemas/share';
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

export async function flowsOf(owner: HttpClient): Promise<Flow[]> {
  return (await accepted(owner.get<{ flows: Flow[] }>('/flows'))).flows;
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
  return (await accepted(user.get<{ shares: ReceivedShare[] }>('/inbox')))
    .shares;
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
  return (await accepted(owner.post<{ key: string }>('/media', form))).key;
}

async function accepted<Body>(
  request: Promise<{ status: number; body: Body }>
): Promise<Body> {
  const { status, body } = await request;
  if (status !== 200)
    throw new Error(`The API answered ${status}: ${JSON.stringify(body)}`);
  return body;
}
