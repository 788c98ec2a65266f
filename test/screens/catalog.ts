import { describe, expect, test } from '@jest/globals';
import { screen, within } from '@testing-library/react-native';
import { api, progressOf, setProgress } from './support/data';
import { openAs, synced } from './support/phone';
import { posesRenderedDuring } from './support/renders';
import { field, find, hear, see, tap, type, until } from './support/user';

const search = (query: string) => type('Search poses', query);

function expectCards(...names: string[]) {
  return until(() => {
    const cards = screen.queryAllByLabelText(
      /, (Beginner|Intermediate|Advanced)/
    );
    expect(
      cards
        .map(({ props }) => String(props.accessibilityLabel).split(',')[0])
        .sort()
    ).toEqual(names);
  });
}

describe('the catalog', () => {
  test('marks the letters that matched', async () => {
    await openAs('free', '/catalog');
    await search('MERM');
    expect(await see('Merm')).toHaveStyle({ textDecorationLine: 'underline' });
  });

  test('says which other name matched', async () => {
    await openAs('free', '/catalog');
    await search('hocks');
    const card = await find('Knee Hang, Also: Hocks, Beginner');
    expect(within(card).getByText('Also: Hocks')).toBeOnTheScreen();
  });

  test('reads the count out', async () => {
    await openAs('free', '/catalog');
    await search('knee');
    await hear('2 poses');
  });

  test('offers the right spelling, and lists no near miss', async () => {
    await openAs('free', '/catalog');
    await search('gazele');
    await see('No poses match');
    await tap('Did you mean Gazelle?');
    await expectCards('Gazelle');
    expect(await field('Search poses')).toHaveDisplayValue('Gazelle');
  });

  test('leads to the matches that a level hides', async () => {
    await openAs('free', '/catalog');
    await tap('Advanced', 'checkbox');
    await search('knee');
    await tap('2 matches in other levels');
    await expectCards('Knee Hang', 'Single Knee Hang');
  });

  test('filters by favorites', async () => {
    const user = await api.signIn('premium');
    await setProgress(user, 'gazelle', { is_favorite: true });
    await openAs(user, '/catalog');
    await tap('Favorites only', 'checkbox');
    await expectCards('Gazelle');
  });

  test('calls a pose New for 30 days', async () => {
    const addedAgo = (slug: string, age: string) =>
      api.pool.query(
        'UPDATE poses SET added_at = now() - $2::interval WHERE slug = $1',
        [slug, age]
      );
    await addedAgo('heel-hang', '29 days');
    await addedAgo('gazelle', '31 days');
    await openAs('premium', '/catalog');
    expect(await find('Heel Hang, Advanced, New')).toHaveTextContent(/New/);
    expect(await find('Gazelle, Intermediate')).not.toHaveTextContent(/New/);
  });

  test('a heart re-renders its own card at most, synced and all', async () => {
    const user = await openAs('premium', '/catalog');
    await hear('7 poses');
    const rendered = await posesRenderedDuring(async () => {
      await tap('Favorite: Mermaid', 'checkbox');
      await synced();
    });
    expect(rendered).toEqual(['mermaid']);
    expect(await progressOf(user, 'mermaid')).toMatchObject({
      is_favorite: true,
    });
  });

  test('typing re-renders only the cards that match', async () => {
    await openAs('premium', '/catalog');
    await hear('7 poses');
    const rendered = await posesRenderedDuring(async () => {
      await search('knee');
      await see('2 poses');
    });
    expect(rendered).toEqual(['knee-hang', 'single-knee-hang']);
  });
});
