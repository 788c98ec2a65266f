import { entriesWhere, replaceEntries } from '../log';

let count = 0;

export const logOf = (entries) => replaceEntries({}, [], entries);

export const listOf = (entries) => entriesWhere(logOf(entries), () => true);

/** A time on the phone's own clock, so that it falls on that day in every time zone. */
export const at = (day, time = '19:00') =>
  new Date(`${day}T${time}`).toISOString();

/** An entry of Gazelle, logged on the evening of its day. */
export function entry(day, fields = {}) {
  const created_at = fields.created_at ?? at(day);
  return {
    id: String(1000 + ++count),
    day,
    pose_id: 'gazelle',
    label: null,
    side: null,
    note: '',
    photo_key: null,
    created_at,
    updated_at: created_at,
    ...fields,
  };
}
