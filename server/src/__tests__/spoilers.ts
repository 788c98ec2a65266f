import fc from 'fast-check';
import { ITEM_FIELDS } from '@/rules/schemas/flowItem';
import { SERVER_LIMITS } from '../limits';

const NULLABLE = [
  'status',
  'own_name',
  'weak_side',
  'photo_key',
  'message',
  'item_id',
  'cover_key',
  'music_url',
  'music_title',
  'music_seconds',
  ...ITEM_FIELDS,
];
const PLACEHOLDER = 'the spoiled value';

const impossibleDate = fc.constantFrom(
  '2026-02-29T12:00:00Z',
  '2026-04-31T12:00:00Z',
  '2026-13-01T12:00:00Z',
  '2026-01-01T24:30:00Z',
  '2026-01-01T12:00:00+25:00',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59-23:59',
  '+275760-09-13T00:00:00Z',
  'infinity'
);

const loneSurrogate = fc
  .integer({ min: 0xd800, max: 0xdfff })
  .map((code) => String.fromCharCode(code));

const longerThan = (length) =>
  fc.integer({ min: 1, max: 1000 }).map((extra) => 'a'.repeat(length + extra));

// As text, since JSON.stringify overflows the stack at this depth.
const deepJson = fc
  .tuple(
    fc.constantFrom(['[', ']'], ['{"a":', '}']),
    fc.integer({ min: 10_000, max: 15_000 })
  )
  .map(
    ([[open, close], depth]) => `${open.repeat(depth)}0${close.repeat(depth)}`
  );

const asJson = (values) => values.map((value) => JSON.stringify(value));
const typeOf = (value) => Object.prototype.toString.call(value);

// As the second character, since a pasted code or link may have anything after it.
const withInside = (text, insert) =>
  `${text.slice(0, 1)}${insert}${text.slice(2)}`;

function wrongType(good, name?) {
  return fc
    .oneof(fc.jsonValue({ maxDepth: 0 }), fc.jsonValue(), fc.constant([good]))
    .filter((value) => typeOf(value) !== typeOf(good))
    .filter((value) => value !== null || !NULLABLE.includes(name));
}

/** Each kind of JSON text that cannot stand in for a field's good value. */
function badJson(good, name, takesAnyText) {
  const kinds = [asJson(wrongType(good, name)), deepJson];
  if (typeof good === 'string' && !takesAnyText)
    kinds.push(
      asJson(fc.constant(withInside(good, '\0'))),
      asJson(loneSurrogate.map((half) => withInside(good, half))),
      asJson(longerThan(100_000))
    );
  if (name === 'updated_at') kinds.push(asJson(impossibleDate));
  return kinds;
}

/** Every field at every depth, with a copy of the whole that has a placeholder there. */
function fieldsOf(whole) {
  if (typeof whole !== 'object') return [];
  return Object.entries(whole).flatMap(([name, good]) =>
    [{ name, good, marked: PLACEHOLDER }, ...fieldsOf(good)].map((field) => ({
      ...field,
      marked: Object.assign(structuredClone(whole), { [name]: field.marked }),
    }))
  );
}

function badBodies({ body, open }) {
  const whole = JSON.stringify(body ?? {});
  const kinds = [
    fc
      .integer({ min: 1, max: whole.length - 1 })
      .map((end) => whole.slice(0, end)),
    fc.constant(withInside(whole, '\0')),
    asJson(
      longerThan(SERVER_LIMITS.bodyBytes).map((more) => ({ ...body, more }))
    ),
  ];
  if (!body) return kinds;

  const withBadField = fieldsOf(body).flatMap(({ name, good, marked }) =>
    // At sign-in, a language that we do not know means English.
    badJson(good, name, open && name === 'language').map((kind) =>
      kind.map((bad) =>
        JSON.stringify(marked).replace(`"${PLACEHOLDER}"`, () => bad)
      )
    )
  );
  return [...kinds, asJson(wrongType(body)), deepJson, ...withBadField];
}

function badUrlParts(good) {
  return [
    fc.constant(withInside(good, '%00')),
    fc
      .constantFrom('%ED%A0%80', '%FF', '%zz')
      .map((bad) => withInside(good, bad)),
    fc
      .array(fc.jsonValue())
      .map((list) => encodeURIComponent(JSON.stringify(list))),
    impossibleDate.map(encodeURIComponent),
    longerThan(200),
  ];
}

/**
 * One arbitrary for each part of a good request and each kind of fault that the
 * part can have. Each gives the part that replaces the good one.
 */
export function spoilersOf(route, request) {
  const { open, query = {}, file, ignoresBody } = request;
  const spoilers = [];
  const spoil = (kinds, place) =>
    spoilers.push(...kinds.map((kind) => kind.map(place)));

  if (!open) spoil([fc.string(), longerThan(5000)], (token) => ({ token }));
  for (const name of ['param', 'secondParam'])
    if (request[name])
      spoil(badUrlParts(request[name]), (bad) => ({ [name]: bad }));
  for (const [name, good] of Object.entries<string>(query))
    spoil(
      [...badUrlParts(good), fc.constant(`${good}&${name}=${good}`)],
      (bad) => ({
        query: { ...query, [name]: bad },
      })
    );
  if (file) {
    const cutOff = fc.nat(file.length - 10).map((end) => file.subarray(0, end));
    spoil([cutOff, fc.uint8Array()], (bad) => ({ file: bad }));
  }
  if (!route.startsWith('GET') && !ignoresBody)
    spoil(badBodies(request), (json) => ({ json }));
  return spoilers;
}
