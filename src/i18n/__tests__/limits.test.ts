import { expect, test } from 'vitest';
import { LANGUAGES } from '@/rules/languages';
import { LIMITS } from '@/rules/limits';
import { SERVER_LIMITS } from '../../../server/src/limits';
import { legalTextsOf, stringsOf } from './texts';

const STATED = {
  'mail.validity': [LIMITS.signInCodeMinutes],
  'refusals.name_too_long': [LIMITS.displayName],
  'refusals.title_too_long': [LIMITS.flowTitle],
  'refusals.description_too_long': [LIMITS.flowDescription],
  'refusals.cue_too_long': [LIMITS.cue],
  'refusals.label_too_long': [LIMITS.stepLabel],
  'refusals.invalid_hold': [1, LIMITS.holdSeconds / 60],
  'refusals.music_title_too_long': [LIMITS.musicTitle],
  'refusals.invalid_music_length': [1, LIMITS.musicSeconds / 3600],
  'refusals.own_name_too_long': [LIMITS.ownName],
  'refusals.too_many_flows': [SERVER_LIMITS.flowsPerAccount],
  'refusals.too_many_steps': [SERVER_LIMITS.itemsPerAccount],
  'refusals.too_many_shares_to_address': [
    SERVER_LIMITS.sharesToOneAddressPerDay,
  ],
  'refusals.note_too_long': [LIMITS.note],
  'refusals.entry_note_too_long': [LIMITS.entryNote],
  'refusals.too_many_entries': [LIMITS.logEntries],
  'refusals.too_many_items': [LIMITS.flowItems],
  'refusals.too_many_recipients': [LIMITS.recipientsPerFlow],
  'refusals.message_too_long': [LIMITS.shareMessage],
  'refusals.reply_too_long': [LIMITS.reply],
  'refusals.class_name_too_long': [LIMITS.className],
  'refusals.class_too_large': [LIMITS.classAddresses],
  'refusals.too_many_classes': [LIMITS.classes],
  'refusals.too_many_replies': [LIMITS.repliesPerShare],
  'refusals.image_too_large': [
    LIMITS.coverBytes / 2 ** 20,
    SERVER_LIMITS.coverPixels / 1e6,
  ],
  'refusals.too_many_pictures': [
    SERVER_LIMITS.pictureBytesPerAccount / 2 ** 20,
    SERVER_LIMITS.unusedCoverDays,
  ],
  'privacy.sections.3.text': [
    SERVER_LIMITS.unusedCoverDays,
    SERVER_LIMITS.sessionDays,
    SERVER_LIMITS.endedShareDays,
    SERVER_LIMITS.endedShareDays,
  ],
  'privacy.sections.5.text': [SERVER_LIMITS.daysBetweenInvitations],
};

const EXAMPLES = [
  'editor.cuePlaceholder',
  'editor.unreadableTime',
  'music.unreadLength',
  'music.unreadStart',
];

/** The numbers in each text that has any, however their thousands are set off. */
function numbersIn(language: string) {
  const texts = [...stringsOf(language), ...legalTextsOf(language)];
  return Object.fromEntries(
    texts.flatMap(([key, text]) => {
      const numbers = text.replace(/(?<=\d)[\s.,](?=\d{3})/g, '').match(/\d+/g);
      return numbers ? [[key, numbers.map(Number)]] : [];
    })
  );
}

test('every number written in English is the limit that applies', () => {
  const numbers = numbersIn('en');
  for (const key of EXAMPLES) delete numbers[key];
  expect(numbers).toEqual(STATED);
});

test('the free plan is the "one flow" that English spells out', () => {
  expect(stringsOf('en').get('refusals.flow_limit')).toContain('one flow');
  expect(LIMITS.freeFlows).toBe(1);
});

test.each(LANGUAGES.slice(1))('%s states the same limits', (language) => {
  expect(numbersIn(language)).toMatchObject(STATED);
});
