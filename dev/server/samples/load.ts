import dayjs from 'dayjs';
import type { ClientBase, Pool } from 'pg';
import { parseMusicLink } from '@/rules/music';
import { DIFFICULTIES } from '@/rules/schemas/pose';
import { STATUSES, type Status } from '@/rules/schemas/progress';
import {
  query,
  queryOne,
  transaction,
} from '../../../server/src/database/query';
import {
  TEST_LOGIN_IDS,
  TEST_LOGINS,
  testEmail,
  type TestLogin,
} from '../../testLogins';
import {
  SAMPLE_CLASSES,
  SAMPLE_FLOWS,
  type SampleFlow,
  type SampleStep,
} from './flows';
import { addLog } from './log';
import { SAMPLE_PROGRESS, type SampleProgress } from './progress';

const PREMIUM_DAYS_LEFT: Partial<Record<TestLogin, number>> = {
  premium: 290,
  coach: 300,
  lapsed: -21,
  'empty-premium': 365,
};

/** Adds each test login that the database lacks. One that exists is left as it was edited. */
export function loadSamples(pool: Pool): Promise<void> {
  return transaction(pool, async (db) => {
    const added = new Map<TestLogin, string>();
    for (const login of TEST_LOGIN_IDS) {
      const [profile] = await query<{ id: string }>(
        db,
        `INSERT INTO profiles (email, display_name) VALUES ($1, $2)
         ON CONFLICT (email) DO NOTHING RETURNING id`,
        [testEmail(login), TEST_LOGINS[login]]
      );
      if (profile) added.set(login, profile.id);
    }

    for (const [login, userId] of added) {
      const daysLeft = PREMIUM_DAYS_LEFT[login];
      const progress = SAMPLE_PROGRESS[login];
      if (daysLeft) await addSubscription(db, userId, daysLeft);
      if (progress) await addProgress(db, userId, progress);
      if (login === 'premium' || login === 'lapsed') await addLog(db, userId);
      for (const flow of SAMPLE_FLOWS[login] ?? [])
        await addFlow(db, userId, flow);
      for (const [name, emails] of Object.entries(SAMPLE_CLASSES[login] ?? {}))
        await query(
          db,
          `INSERT INTO classes (id, owner_id, name, emails)
           VALUES (gen_random_uuid(), $1, $2, $3)`,
          [userId, name, emails]
        );
    }
  });
}

async function addSubscription(
  db: ClientBase,
  userId: string,
  daysLeft: number
): Promise<void> {
  await query(
    db,
    `INSERT INTO entitlements (user_id, plan, expires_at) VALUES ($1, 'yearly', $2)`,
    [userId, ago(-daysLeft, 'day')]
  );
}

async function addProgress(
  db: ClientBase,
  userId: string,
  sample: SampleProgress
): Promise<void> {
  for (const level of DIFFICULTIES) {
    const poses = await query<{ id: string; slug: string }>(
      db,
      'SELECT id, slug FROM poses WHERE published AND difficulty = $1 ORDER BY sort_order',
      [level]
    );
    const history = statusHistory(sample.levels[level], poses.length);

    for (const [index, { id, slug }] of poses.entries()) {
      const status = sample.statuses?.[slug] ?? history[index]?.status;
      const daysEarlier = history[index]?.daysEarlier ?? 28;
      const favorite = sample.favorites.includes(slug);
      const note = sample.notes[slug] ?? '';
      const weakSide = /\b(left|right)\b/.exec(note)?.[0];
      if (!status && !favorite && !note) continue;

      const at = ago(sample.lastTrainedDaysAgo + daysEarlier, 'day');
      await query(
        db,
        `INSERT INTO pose_progress
           (user_id, pose_id, status, is_favorite, note, status_changed_at, updated_at,
            weak_side, status_edits)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)`,
        [
          userId,
          id,
          status,
          favorite,
          note,
          status && at,
          at,
          weakSide,
          editsUpTo(status, at),
        ]
      );
    }
  }
}

/** In teaching order: the first poses are the best known, and got there over six weeks of two classes. */
function statusHistory(
  parts: Record<Status, number> | undefined,
  poseCount: number
): { status: Status; daysEarlier: number }[] {
  return [...STATUSES].reverse().flatMap((status, rank) => {
    const length = Math.ceil((parts?.[status] ?? 0) * poseCount);
    return Array.from({ length }, (_, index) => ({
      status,
      daysEarlier:
        3 * ((rank + index) % 2) +
        7 * Math.round(6 * (1 - (index + 1) / length)),
    }));
  });
}

/** Each status was reached three weeks after the one below it. */
function editsUpTo(status: Status | undefined, at: Date): object {
  const reached = status ? STATUSES.slice(0, STATUSES.indexOf(status) + 1) : [];
  return Object.fromEntries(
    reached.reverse().map((step, stepsBack) => [
      dayjs(at)
        .subtract(3 * stepsBack, 'week')
        .toISOString(),
      step,
    ])
  );
}

async function addFlow(
  db: ClientBase,
  ownerId: string,
  flow: SampleFlow
): Promise<void> {
  const music = parseMusicLink(flow.music ?? '');
  const { id } = await queryOne<{ id: string }>(
    db,
    `INSERT INTO flows
       (owner_id, title, type, description, music_url, music_kind, music_title, music_seconds,
        created_at, updated_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $9) RETURNING id`,
    [
      ownerId,
      flow.title,
      flow.type,
      flow.description,
      music?.url,
      music?.kind,
      flow.musicTitle,
      flow.musicSeconds,
      ago(flow.daysAgo, 'day'),
    ]
  );

  const steps = flow.items.map((item): SampleStep =>
    Array.isArray(item) ? { slug: item[0], cue: item[1] } : item
  );
  await query(
    db,
    `INSERT INTO flow_items (flow_id, pose_id, position, label, side, seconds, cue)
     SELECT $1, poses.id, row_number() OVER (ORDER BY place) - 1, label, side, seconds, cue
     FROM json_to_recordset($2)
       AS step (place int, slug text, label text, side side, seconds int, cue text)
     LEFT JOIN poses USING (slug)
     WHERE poses.id IS NOT NULL OR label IS NOT NULL`,
    [id, JSON.stringify(steps.map((step, place) => ({ ...step, place })))]
  );

  for (const { to, hoursAgo, seen, replies = [] } of flow.shares ?? []) {
    const at = ago(hoursAgo, 'hour');
    const [share] = await query<{ id: string }>(
      db,
      `INSERT INTO flow_shares
         (flow_id, sender_id, recipient_email, recipient_id, created_at, seen_at, message)
       SELECT $1, $2, email, id, $4, $5, $6 FROM profiles WHERE email = $3 RETURNING id`,
      [id, ownerId, testEmail(to), at, seen ? at : null, flow.message]
    );
    for (const { text, step, hoursAgo: repliedAgo } of replies)
      await query(
        db,
        `INSERT INTO replies (id, share_id, reader_id, text, created_at, item_id)
         VALUES (gen_random_uuid(), $1, $2, $3, $4,
           (SELECT id FROM flow_items WHERE flow_id = $5 AND position = $6))`,
        [share?.id, ownerId, text, ago(repliedAgo, 'hour'), id, step]
      );
  }
}

function ago(amount: number, unit: 'day' | 'hour'): Date {
  return dayjs().subtract(amount, unit).toDate();
}
