import { expect, test } from './support/test';

test('a flow is timed by tapping along, and then practises itself offline', async ({
  newMember,
  newPhone,
}) => {
  const member = await newMember('free');
  await member.addFlow('Solo', ['delilah', 'mermaid']);
  const phone = await newPhone(member);
  await phone.openFlow('Solo');
  await phone.settle();
  await phone.setOnline(false);

  let now = Date.now();
  const pass = (seconds: number) =>
    phone.page.evaluate(`Date.now = () => ${(now += seconds * 1000)}`);
  await pass(0);
  await phone.tap('Practice');
  await phone.tap('Set the timing');
  await phone.confirm('Start');
  await pass(10);
  for (const seconds of [12, 20]) {
    await pass(seconds);
    await phone.text('Tap anywhere when this step ends').click();
  }
  await phone.tap('Save');

  await phone.tap('Start');
  await pass(10 + 12 + 5);
  await expect(phone.find('heading', 'Mermaid')).toBeVisible();
  await expect(phone.page.getByRole('timer')).toHaveText('15');
  await pass(15);
  await expect(phone.find('heading', 'Practice done')).toBeVisible();
  await expect(phone.text('0:32')).toBeVisible();
});
