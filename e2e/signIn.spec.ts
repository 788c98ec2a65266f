import { newAddress } from '../server/test/users';
import { expect, test } from './support/test';

test('the mailed link signs a newcomer in', async ({ backend, newPhone }) => {
  const address = newAddress();
  const phone = await newPhone();
  await phone.field('Email address').fill(` ${address.toUpperCase()} `);
  await phone.tap('Email me a sign-in link');
  await expect(phone.field('Code from the email')).toBeVisible();

  const [link] = /http\S+/.exec(backend.mailbox.mailsTo(address)[0].text)!;
  await phone.page.goto(link);
  await phone.find('link', 'Open Lyrid').click();
  await expect(phone.find('heading', 'Start here')).toBeVisible();
});

test('Apple signs in through the API', async ({ newPhone }) => {
  const phone = await newPhone();
  await phone.tap('Continue with Apple');
  await expect(phone.find('heading', /^Hello, /)).toBeVisible();
});

test('a link for another account asks before it switches', async ({
  newPhone,
}) => {
  const phone = await newPhone();
  await phone.tap('Test login: Coach');
  await expect(phone.find('heading', 'Hello, Coach')).toBeVisible();

  await phone.tap('Dev tools');
  await phone.tap('Test login: Free Trainee');
  await phone.tap('Switch account');
  await expect(phone.find('heading', 'Hello, Free Trainee')).toBeVisible();
});

test('a version below the minimum gets only the update screen', async ({
  backend,
  newPhone,
}) => {
  await backend.pool.query(
    `UPDATE app_versions SET latest = '2.0.0', min_supported = '2.0.0'`
  );
  const phone = await newPhone();
  await phone.tap('Update');

  await expect(phone.button('Email me a sign-in link')).toBeHidden();
  await expect.poll(() => phone.openedLinks()).toHaveLength(1);
});
