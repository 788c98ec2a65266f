import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { LIMITS } from '../limits';
import { isRefusalCode } from '../refusals';
import { displayNameSchema, profileChangeSchema } from '../schemas/account';
import { deviceTokenSchema } from '../schemas/device';
import { email, id, stamp } from '../schemas/fields';
import { flowChangeSchema, newFlowSchema } from '../schemas/flow';
import { noteSchema, progressChangeSchema } from '../schemas/progress';
import { codeSignInSchema, magicLinkSchema } from '../schemas/signIn';
import { anyText, day, SEEDED } from './fixtures';

const updated_at = day(1);
const item = (cue) => ({ id: randomUUID(), pose_id: randomUUID(), cue });
const changeFlow = (fields) =>
  flowChangeSchema.safeParse({ ...fields, updated_at });
const refusal = (result) => result.error?.issues[0].message;

describe.each([
  ['title', LIMITS.flowTitle, (title) => changeFlow({ title })],
  [
    'description',
    LIMITS.flowDescription,
    (description) => changeFlow({ description }),
  ],
  ['cue', LIMITS.cue, (cue) => changeFlow({ items: [item(cue)] })],
  ['note', LIMITS.note, (note) => noteSchema.safeParse(note)],
  ['name', LIMITS.displayName, (name) => displayNameSchema.safeParse(name)],
])('a %s', (field, limit, parse) => {
  test.each(['a', '🌙', 'e\u0301'])(
    'holds %s up to its limit and no more',
    (character) => {
      expect(parse(character.repeat(limit)).success).toBe(true);
      expect(refusal(parse(character.repeat(limit + 1)))).toBe(
        `${field}_too_long`
      );
    }
  );

  test.each(['a\0', 'a\ud83c'])(
    'refuses %j, which the database cannot store',
    (text) => {
      expect(refusal(parse(text))).toBe('invalid_text');
    }
  );
});

test.each(['', ' \n', '\u200b'])(
  '%j is neither a title nor a name',
  (blank) => {
    expect(refusal(changeFlow({ title: blank }))).toBe('title_required');
    expect(refusal(displayNameSchema.safeParse(blank))).toBe('name_required');
  }
);

test.each([
  ['flow', flowChangeSchema, { type: 'routine' }],
  ['profile', profileChangeSchema, { theme: 'dark' }],
  ['progress', progressChangeSchema, { pose_id: randomUUID(), status: null }],
])(
  'a %s change holds only the known fields that were sent',
  (_, schema, fields) => {
    expect(
      schema.parse({ ...fields, updated_at, owner_id: 'other' })
    ).toStrictEqual({ ...fields, updated_at });
  }
);

describe('a flow', () => {
  test('needs an id, a title and a type when new', () => {
    const { issues } = newFlowSchema.safeParse({ updated_at }).error;
    expect(new Set(issues.map((issue) => issue.path[0]))).toEqual(
      new Set(['id', 'title', 'type'])
    );
  });

  test.each([
    ['Listen: youtu.be/aB3?si=a', 'https://youtu.be/aB3'],
    ['  ', null],
    [null, null],
  ])('stores the music link %j as %j', (music_url, stored) => {
    expect(changeFlow({ music_url }).data.music_url).toBe(stored);
  });

  test('refuses a link to another site', () => {
    expect(refusal(changeFlow({ music_url: 'https://example.test' }))).toBe(
      'invalid_music_link'
    );
  });

  test('holds items up to the limit and no more', () => {
    const items = Array.from({ length: LIMITS.flowItems }, () => item());
    expect(changeFlow({ items }).success).toBe(true);
    expect(refusal(changeFlow({ items: [...items, item()] }))).toBe(
      'too_many_items'
    );
  });

  test('may repeat a pose but not an item', () => {
    const first = item();
    expect(
      changeFlow({ items: [first, { ...first, id: randomUUID() }] }).success
    ).toBe(true);
    expect(
      changeFlow({ items: [first, { ...first, id: first.id.toUpperCase() }] })
        .success
    ).toBe(false);
  });

  test('fills in no field that an item leaves out', () => {
    const items = [{ id: randomUUID(), pose_id: randomUUID() }];
    expect(changeFlow({ items }).data.items).toStrictEqual(items);
  });

  test.each([null, ' '])('stores the cue %j as null', (cue) => {
    expect(changeFlow({ items: [item(cue)] }).data.items[0].cue).toBeNull();
  });

  test('that the form accepted passes the server unchanged', () => {
    fc.assert(
      fc.property(anyText, anyText, anyText, (title, description, cue) => {
        const { success, data } = changeFlow({
          title,
          description,
          items: [item(cue)],
        });
        fc.pre(success);
        expect(flowChangeSchema.parse(data)).toEqual(data);
      }),
      SEEDED
    );
  });
});

describe('an address', () => {
  test('loses its capitals, surrounding spaces and curled apostrophe', () => {
    expect(email.parse(' Coach’s@Example.COM\n')).toBe("coach's@example.com");
  });

  test.each([
    '',
    'coach',
    'coach@example',
    'head coach@example.com',
    'a@example.com\nbcc:b@example.com',
  ])('cannot be %j', (text) => {
    expect(refusal(email.safeParse(text))).toBe('invalid_email');
  });

  test('cannot be longer than mail allows', () => {
    expect(
      refusal(email.safeParse('@example.com'.padStart(LIMITS.email + 1, 'a')))
    ).toBe('invalid_email');
  });
});

describe('a stamp', () => {
  test('becomes UTC with milliseconds', () => {
    expect(stamp.parse('2026-01-01T02:00:00+02:00')).toBe(day(1));
  });

  test.each([
    'now',
    '2026-01-01',
    '2026-01-01T00:00:00',
    '2026-02-30T00:00:00Z',
    '0000-01-01T00:00:00Z',
  ])('cannot be %s', (text) => {
    expect(stamp.safeParse(text).success).toBe(false);
  });
});

test('an id is compared in lower case', () => {
  const lower = randomUUID();
  expect(id.parse(lower.toUpperCase())).toBe(lower);
});

test.each([
  ['pt-BR', 'pt'],
  ['ja', 'en'],
  [undefined, 'en'],
])('signing in from a phone set to %s uses %s', (tag, language) => {
  expect(
    magicLinkSchema.parse({ email: 'coach@example.com', language: tag })
      .language
  ).toBe(language);
});

test('a sign-in code is read as typed, or refused by name', () => {
  expect(codeSignInSchema.parse({ code: '7k2m 9xq4 b8td' }).code).toBe(
    '7K2M9XQ4B8TD'
  );
  expect(refusal(codeSignInSchema.safeParse({ code: '7k2m' }))).toBe(
    'invalid_code'
  );
});

test('a device token comes from a phone', () => {
  expect(
    deviceTokenSchema.safeParse({ token: 'a', platform: 'ios' }).success
  ).toBe(true);
  expect(
    deviceTokenSchema.safeParse({ token: 'a', platform: 'web' }).success
  ).toBe(false);
});

test('only the listed codes are refusals', () => {
  expect(
    ['flow_limit', 'toString', 'other', 403].filter(isRefusalCode)
  ).toEqual(['flow_limit']);
});
