import { randomUUID } from 'node:crypto';
import { entriesWhere } from '@/rules/training/log';
import type { Phone } from './phone';

export const shownOn = (phone: Phone) =>
  entriesWhere(phone.shown.log, () => true);

export function log(phone: Phone, fields = {}) {
  const id = randomUUID();
  phone.actions.log.add([
    {
      id,
      day: '2026-03-09',
      pose_id: null,
      label: 'Roll',
      side: null,
      note: '',
      photo_key: null,
      ...fields,
    },
  ]);
  return shownOn(phone).find((entry) => entry.id === id);
}
