import { hash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { LANGUAGES } from '@/rules/languages';
import type { PoseRow, StoredPose } from './storedPoses';

const WHOLE_FIELDS = [
  'alt_names',
  'difficulty',
  'kind',
  'tags',
  'thumb_key',
  'video_key',
  'learn_first',
  'leads_to',
  'sort_order',
  'published',
] as const;

const TRANSLATED_FIELDS = ['names', 'description'] as const;

export interface Correction {
  /** As it is to be stored. */
  pose: StoredPose;
  changed: string[];
  /** The fields that differ from the files because staff edited them. */
  kept: string[];
}

/** Gives a stored pose the listed value of each field that staff have not edited since it was loaded. */
export function correctPose(stored: StoredPose, listed: PoseRow): Correction {
  const correction = startCorrection(stored);
  const { pose } = correction;

  for (const field of TRANSLATED_FIELDS)
    for (const language of LANGUAGES) {
      const text = listed[field][language];
      if (
        settle(correction, `${field}.${language}`, pose[field][language], text)
      )
        pose[field][language] = text;
    }
  correctPhotos(correction, listed);
  correctContacts(correction, stored, listed);
  for (const field of WHOLE_FIELDS)
    if (settle(correction, field, pose[field], listed[field]))
      Object.assign(pose, { [field]: listed[field] });
  return correction;
}

/** Unpublishes a stored pose, unless staff have published it again. The rest of it stays. */
export function withdrawPose(stored: StoredPose): Correction {
  const correction = startCorrection(stored);
  if (settle(correction, 'published', stored.published, false))
    correction.pose.published = false;
  return correction;
}

/** A pose that the database lacks, with the hashes of all its fields. */
export function newPose(listed: PoseRow): StoredPose {
  return correctPose({ ...listed, hashes: {} }, listed).pose;
}

function startCorrection(stored: StoredPose): Correction {
  return { pose: structuredClone(stored), changed: [], kept: [] };
}

/** Notes what becomes of one field, and says whether it takes the listed value. */
function settle(
  { pose, changed, kept }: Correction,
  field: string,
  stored: unknown,
  listed: unknown
): boolean {
  const differs = !isDeepStrictEqual(stored, listed);
  if (differs && hashOf(stored) !== pose.hashes[field]) {
    kept.push(field);
    return false;
  }
  pose.hashes[field] = hashOf(listed);
  if (differs) changed.push(field);
  return differs;
}

/** Each loaded photo is replaced where it stands, since staff may have added or moved some. */
function correctPhotos(correction: Correction, listed: PoseRow): void {
  const { photo_keys, hashes } = correction.pose;
  for (const [index, listedKey] of listed.photo_keys.entries()) {
    const field = `photo_keys.${index + 1}`;
    const place = photo_keys.findIndex(
      (key) => key === listedKey || hashOf(key) === hashes[field]
    );
    if (place === -1) correction.kept.push(field);
    else if (settle(correction, field, photo_keys[place], listedKey))
      photo_keys[place] = listedKey;
  }
}

/** Contacts are places on the first photo. They leave with it, and ours go only on ours. */
function correctContacts(
  correction: Correction,
  stored: StoredPose,
  listed: PoseRow
): void {
  const { pose } = correction;
  const [first] = pose.photo_keys;
  const isOurs = first === listed.photo_keys[0];
  const isReplaced = first !== stored.photo_keys[0];
  if (!isOurs && !isReplaced) return;

  // Even staff's own contacts were placed on the photo that is leaving.
  if (isReplaced) pose.hashes.contacts = hashOf(stored.contacts);
  const contacts = isOurs ? listed.contacts : [];
  if (settle(correction, 'contacts', stored.contacts, contacts))
    pose.contacts = contacts;
}

/** Databases hold these hashes, so the way that they are made must never change. */
function hashOf(value: unknown): string | undefined {
  if (value === undefined || isDeepStrictEqual(value, [])) return undefined;
  // PostgreSQL reorders a contact's keys.
  const json = JSON.stringify(value, ['part', 'x', 'y']);
  return hash('sha256', json).slice(0, 8);
}
