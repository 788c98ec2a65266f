import { expect, it } from 'vitest';
import { LANGUAGES } from '@/rules/languages';
import { shareMail } from '../shareMail';

const mailAbout = (fields) =>
  shareMail(
    {
      sender_name: 'Coach',
      flow_title: 'Week 4',
      language: 'en',
      is_invitation: true,
      ...fields,
    },
    'https://api.lyrid.test',
    'token'
  );

it.each([
  'https://evil.example',
  'Pay at evil.example/now',
  'www.evil.co',
  'anna.novak',
  'пример.рф',
  'evil。com',
  'ｅｖｉｌ．ｃｏｍ',
  'evil.\u200bcom',
  'help@evil',
  'tel:112',
  '192.0.2.1',
  'Call +1 (555) 010-0199',
  '=?UTF-8?Q?evil=2Ecom?=',
])('leaves out %s, which a mail app would make a link of', (text) => {
  const unnamed = mailAbout({ sender_name: text });
  const untitled = mailAbout({ flow_title: text });
  expect(JSON.stringify([unnamed, untitled])).not.toContain(text);
  expect(unnamed.text).toContain('Someone shared a flow with you\n\n“Week 4”');
  expect(untitled.subject).toBe('Coach shared a flow with you');
});

it.each([
  'Dr. Ada O’Neill',
  'J.R. Roe',
  'Week 4: spins',
  'Level 2.5, at 18:30',
  'Silks @ home',
  'Γοργόνα 🤸‍♀️',
  '{{title}} $t(mail)',
])('keeps %s as it is', (text) => {
  expect(mailAbout({ sender_name: text, flow_title: text }).text).toContain(
    `${text} shared a flow with you\n\n“${text}”`
  );
});

it('keeps markup as text', () => {
  const { html } = mailAbout({
    sender_name: '<b>Bo</b>',
    flow_title: '<img src=x>',
  });
  expect(html).not.toMatch(/<b>|<img/);
  expect(html).toContain('&lt;img src=x&gt;');
});

it('is worded in each language', () => {
  const subjects = LANGUAGES.map((language) => mailAbout({ language }).subject);
  expect(new Set(subjects).size).toBe(LANGUAGES.length);
  for (const subject of subjects) expect(subject).toContain('Coach');
});
