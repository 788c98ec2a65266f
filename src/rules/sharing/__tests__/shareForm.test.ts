import { expect, test } from 'vitest';
import {
  afterSharing,
  audienceOf,
  BLANK_SHARE,
  whyNotSendable,
} from '../shareForm';

const PIA = 'pia@example.org';
const BO = 'bo@example.org';
const MONDAY = { id: 'monday', emails: [PIA, BO] };
const COACH = { email: 'coach@example.org', classes: [MONDAY] };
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
  expect(audienceOf(filled, COACH, []).recipients).toEqual([
    PIA,
    BO,
    'ada@example.org',
  ]);
});

test('a class leaves out its revoked members, and names them', () => {
  expect(audienceOf(form({}), COACH, [BO, 'ada@example.org'])).toEqual({
    recipients: [PIA],
    leftOut: [BO],
  });
});

test('a revoked member whose address is typed is sent to', () => {
  expect(audienceOf(form({ chips: [BO] }), COACH, [BO])).toEqual({
    recipients: [PIA, BO],
    leftOut: [],
  });
});

test('a class that lists its sender goes to the others', () => {
  expect(audienceOf(form({}), { ...COACH, email: PIA }, [])).toEqual({
    recipients: [BO],
    leftOut: [],
  });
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
