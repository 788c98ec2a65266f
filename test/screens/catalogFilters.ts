import { afterAll, beforeAll, describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { expectCards, memberWith, search } from './support/catalog';
import { api, poses, type Slug } from './support/data';
import { layoutFaults } from './support/layoutFaults';
import { launch, network, openAs, remember, setDisplay } from './support/phone';
import { find, gone, see, tap, visit } from './support/user';

describe("the catalog's favorites", () => {
  test('are a filter', async () => {
    await openAs(
      await memberWith('gazelle', { is_favorite: true }),
      '/catalog'
    );
    await tap('Favorites only', 'checkbox');
    await expectCards('Gazelle');
  });

  test('say how to add the first one', async () => {
    await openAs('premium', '/catalog');
    await tap('Favorites only', 'checkbox');
    await see(/^Tap the heart/);
  });

  test('say when a level has none of them', async () => {
    await openAs(
      await memberWith('gazelle', { is_favorite: true }),
      '/catalog'
    );
    await tap('Favorites only', 'checkbox');
    await tap('Advanced', 'checkbox');
    await see('None of your favorites fit these filters.');
  });

  test('keep their heart when they are locked for a lapsed member', async () => {
    const user = await memberWith('gazelle', { is_favorite: true });
    await api.setTier(user.id, 'lapsed');
    await openAs(user, '/catalog');
    expect(await find('Favorite: Gazelle', 'checkbox')).toBeChecked();
  });

  test('are not called empty when they could not be fetched', async () => {
    await remember(await memberWith('gazelle', { is_favorite: true }));
    const send = network.getMockImplementation()!;
    network.mockImplementation((request) =>
      request.url === '/progress'
        ? Promise.reject(new AxiosError('No answer'))
        : send(request)
    );
    await launch();
    await visit('/catalog');
    await tap('Favorites only', 'checkbox');
    await find('Try again');
    await gone('No poses match');

    network.mockImplementation(send);
    await tap('Try again');
    await expectCards('Gazelle');
  });
});

describe("the catalog's Find by shape", () => {
  const setTags = (slug: Slug, tags: string[]) =>
    api.pool.query('UPDATE poses SET tags = $2 WHERE slug = $1', [slug, tags]);

  beforeAll(async () => {
    await setTags('knee-hang', ['under', 'inverted', 'knees']);
    await setTags('gazelle', ['on-bar', 'inverted']);
  });

  afterAll(async () => {
    await setTags('knee-hang', poses['knee-hang'].tags);
    await setTags('gazelle', poses.gazelle.tags);
  });

  test('counts as the user chooses', async () => {
    await openAs('free', '/catalog');
    await tap('Find by shape');
    await tap('Upside down', 'checkbox');
    await find('Show 2 poses');
    await tap('Under', 'checkbox');
    await tap('Show 1 pose');
    await expectCards('Knee Hang');
  });

  test('shows each choice as a chip that removes it', async () => {
    await openAs('free', '/catalog');
    await tap('Find by shape');
    await tap('Upside down', 'checkbox');
    await tap('Knees', 'checkbox');
    await tap('Close');
    await tap('Remove filter: Knees');
    await expectCards('Gazelle', 'Knee Hang');
  });

  test('is offered when the typed shape is also in a name', async () => {
    await openAs('free', '/catalog');
    await search('knees');
    await tap('Find by shape: Knees');
    await find('Remove filter: Knees');
    await expectCards('Knee Hang');
  });

  test("filters by the user's status", async () => {
    await openAs(
      await memberWith('mermaid', { status: 'learning' }),
      '/catalog'
    );
    await tap('Find by shape');
    await tap('Learning', 'checkbox');
    await tap('Show 1 pose');
    await expectCards('Mermaid');
  });

  test('opens the Paywall for a status on the free plan', async () => {
    await openAs('free', '/catalog');
    await tap('Find by shape');
    await tap('Learning', 'checkbox');
    await find('Lyrid Premium', 'heading');
  });

  test('stays closed after the Paywall', async () => {
    await openAs('free', '/catalog');
    await tap('Find by shape');
    await tap('Learning', 'checkbox');
    await find('Lyrid Premium', 'heading');
    await tap('Close');
    await find('Find by shape');
    expect(screen.queryByText('Upside down')).toBeNull();
  });

  test('fits a small phone at 200% text', async () => {
    setDisplay({ width: 320, height: 568, fontScale: 2 });
    await openAs('free', '/catalog');
    await tap('Find by shape');
    await tap('Upside down', 'checkbox');
    expect(layoutFaults()).toEqual([]);
  });
});
