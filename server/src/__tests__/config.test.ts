import { expect, it } from 'vitest';
import { readConfig } from '../config';

const REQUIRED = {
  DATABASE_URL: 'postgres://localhost/lyrid',
  SMTP_URL: 'smtps://user:secret@mail.example.test',
  MAIL_FROM: 'Lyrid <hello@example.test>',
  PUBLIC_URL: 'https://api.example.test/',
};

it('needs four settings', () => {
  expect(readConfig({ ...REQUIRED, PORT: '' })).toMatchObject({
    publicUrl: 'https://api.example.test',
    contactEmail: 'hello@example.test',
    appLink: 'lyrid://',
    port: 3000,
    trustedProxies: ['loopback'],
    apple: undefined,
    googleClientIds: undefined,
  });
});

it('names every missing setting', () => {
  expect(() => readConfig({})).toThrow(
    Object.keys(REQUIRED)
      .map((name) => `${name} is not set`)
      .join('\n')
  );
});

it.each([
  ['DATABASE_URL', 'mysql://user:secret@localhost/lyrid'],
  ['SMTP_URL', 'localhost:25'],
  ['MAIL_FROM', 'Lyrid'],
  ['PUBLIC_URL', 'api.example.test'],
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['TRUST_PROXY', 'true'],
  ['APP_LINK', 'lyrid'],
  ['APPLE_PRIVATE_KEY', 'secret.p8'],
])('says what %s must be, without repeating %s', (name, value) => {
  const read = () => readConfig({ ...REQUIRED, [name]: value });
  expect(read).toThrow(`${name} must`);
  expect(read).not.toThrow('secret');
});

it('needs all of Apple’s settings or none', () => {
  expect(() =>
    readConfig({ ...REQUIRED, APPLE_CLIENT_ID: 'app.lyrid' })
  ).toThrow('APPLE_TEAM_ID is not set');
});

it('reads lists as people type them', () => {
  expect(
    readConfig({
      ...REQUIRED,
      TRUST_PROXY: '::1, 10.0.0.0/8',
      GOOGLE_CLIENT_IDS: 'ios,android,',
    })
  ).toMatchObject({
    trustedProxies: ['::1', '10.0.0.0/8'],
    googleClientIds: ['ios', 'android'],
  });
});
