import { describe, expect, test } from '@jest/globals';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { expectCards, memberWith, search } from './support/catalog';
import { api, progressOf } from './support/data';
import { launch, openAs, quit, remember, synced } from './support/phone';
import { posesRenderedDuring } from './support/renders';
import { find, gone, hear, see, tap, visit } from './support/user';

describe('the catalog', () => {
  test('marks the letters that matched', async () => {
    await openAs('free', '/catalog');
    await search('MERM');
    expect(await see('Merm')).toHaveStyle({
      fontFamily: 'Geologica_600SemiBold',
    });
    expect(await see('Mermaid')).toHaveStyle({
      fontFamily: 'Geologica_400Regular',
    });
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

  test('lists close matches at once, under a heading that says so', async () => {
    await openAs('free', '/catalog');
    await search('gazele');
    await find('Close matches', 'heading');
    await expectCards('Gazelle');
    await hear('Close matches, 1 pose');
  });

  test('keeps the filters on for close matches, and leads to the name that they hide', async () => {
    await openAs('free', '/catalog');
    await tap('Beginner', 'checkbox');
    await search('single knee hang');
    await expectCards('Knee Hang');
    await tap('1 match in other levels');
    await expectCards('Single Knee Hang');
  });

  test("finds a pose by the user's own name for it", async () => {
    await openAs(
      await memberWith('gazelle', { own_name: 'Bambi' }),
      '/catalog'
    );
    await search('bam');
    await find(/^Gazelle, Also: Bambi, /);
  });

  test("finds a pose by the user's note when nothing else matches", async () => {
    await openAs(
      await memberWith('mermaid', { note: 'Bruised my ribs' }),
      '/catalog'
    );
    await search('ribs');
    await find('Found in your notes', 'heading');
    await find(/^Mermaid, .*my ribs, /);
  });

  test('clearing the field keeps its focus', async () => {
    await openAs('free', '/catalog');
    const input = await search('knee');
    await tap('Clear');
    expect(input).toHaveDisplayValue('');
    expect(
      screen.UNSAFE_getByType(TextInput).instance.focus
    ).toHaveBeenCalled();
  });

  test('leads to the matches that a level hides', async () => {
    await openAs('free', '/catalog');
    await tap('Advanced', 'checkbox');
    await search('knee');
    await tap('2 matches in other levels');
    await expectCards('Knee Hang', 'Single Knee Hang');
  });

  test('"Browse the catalog" opens it unfiltered, each time', async () => {
    await openAs('premium', '/catalog');
    for (const level of ['Beginner', 'Advanced']) {
      await tap(level, 'checkbox');
      await search('hang');
      await see('1 pose');
      await visit('/');
      await visit('/status/mastered');
      await tap('Browse the catalog');
      await see('7 poses');
    }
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

describe("the catalog's recent searches", () => {
  async function searchFor(query: string) {
    const input = await search(query);
    await act(async () => fireEvent(input, 'submitEditing'));
    await search('');
  }

  test('are offered by the empty field, also after a restart', async () => {
    const user = await openAs('free', '/catalog');
    await search('hocks');
    await tap(/^Knee Hang, /);
    await see('How to hold Knee Hang.');
    await quit();

    await openAs(user, '/catalog');
    await search('');
    await tap('hocks');
    await expectCards('Knee Hang');
  });

  test('leave out what found nothing', async () => {
    await openAs('free', '/catalog');
    await searchFor('xyzzy');
    await searchFor('hocks');
    await find('hocks');
    await gone('xyzzy');
  });

  test('can be cleared', async () => {
    await openAs('free', '/catalog');
    await searchFor('hocks');
    await tap('Clear recent searches');
    await gone('hocks');
  });

  test('are not shown to the next user of the phone', async () => {
    await openAs('free', '/catalog');
    await searchFor('hocks');
    await quit();

    await remember(await api.signIn('free'));
    await launch();
    await visit('/catalog');
    await see('7 poses');
    await searchFor('merm');
    await find('merm');
    await gone('hocks');
  });
});
