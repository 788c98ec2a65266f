import { randomUUID } from 'node:crypto';
import type { Class, ClassChange } from '@/rules/schemas/class';
import type { NewReply, SentReply } from '@/rules/schemas/reply';
import type { ShareVerdicts, Verdict } from '@/rules/schemas/share';
import { accepted, minutesFromNow } from './flows';
import type { HttpClient } from './http';
import { newAddress } from './users';

/** Written an hour ago, so that later edits win. */
export function createClass(
  owner: HttpClient,
  fields?: Partial<ClassChange>
): Promise<Class> {
  return accepted(
    owner.put<Class>(`/classes/${randomUUID()}`, {
      name: 'Monday',
      emails: [newAddress()],
      updated_at: minutesFromNow(-60),
      ...fields,
    })
  );
}

export async function shareWithMany(
  owner: HttpClient,
  flowId: string,
  recipient_emails: string[],
  message?: string
): Promise<Verdict[]> {
  const path = `/flows/${flowId}/shares/batch`;
  const sent = owner.post<ShareVerdicts>(path, { recipient_emails, message });
  return (await accepted(sent)).verdicts;
}

/** Gives the link's token. */
export async function turnLinkOn(
  owner: HttpClient,
  flowId: string
): Promise<string> {
  const { url } = await accepted(
    owner.put<{ url: string }>(`/flows/${flowId}/link`)
  );
  return url.slice(url.lastIndexOf('/') + 1);
}

export function sendReply(
  recipient: HttpClient,
  shareId: string,
  fields?: Partial<NewReply>
): Promise<SentReply> {
  return accepted(
    recipient.post<SentReply>(`/shares/${shareId}/replies`, {
      id: randomUUID(),
      text: 'Hard on the left',
      ...fields,
    })
  );
}
