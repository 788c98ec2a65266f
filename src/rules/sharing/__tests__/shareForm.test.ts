import { expect, test } from 'vitest';
import {
  afterSharing,
  BLANK_SHARE,
  recipientsOf,
  whyNotSendable,
} from '../shareForm';

const PIA = 'pia@example.org';
const BO = 'bo@example.org';
const MONDAY = { id: 'monday', emails: [PIA, BO] };
const SHARED = { share: {} };

const form = (fields) => ({
  ...BLANK_SHARE,
  classIds: ['monday'],
  message: 'Both sides',
  ...fields,
});
const fifty = Array.from({ length: 50 }, (_, index) => ({
  recipient_email: `s${index}@example.org`,
}));

test('someone in a class and in the field is sent to once, and a bad address never', () => {
  const filled = form({
    chips: ['Pia@example.org', 'dan@school'],
    typed: 'ada@example.org',
  });
  expect(recipientsOf(filled, [MONDAY])).toEqual([PIA, BO, 'ada@example.org']);
});

test('a send that reached everyone empties the form', () => {
  expect(
    afterSharing(
      form({ chips: ['Pia@example.org'] }),
      [PIA, BO],
      [SHARED, SHARED]
    )
  ).toEqual(BLANK_SHARE);
});

test("a class's refused member stays as a chip, with the reason and the message", () => {
  expect(
    afterSharing(
      form({ chips: ['dan@school'] }),
      [PIA, BO],
      [SHARED, { code: 'own_address' }]
    )
  ).toMatchObject({
    classIds: [],
    chips: [BO, 'dan@school'],
    refused: { [BO]: 'own_address' },
    message: 'Both sides',
  });
});

test('a 51st recipient is refused before anything is sent', () => {
  expect(whyNotSendable([PIA], fifty)).toBe('too_many_recipients');
});

test('someone who has the flow already takes no second place', () => {
  expect(whyNotSendable(['s0@example.org'], fifty)).toBeUndefined();
});
