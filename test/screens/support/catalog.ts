import { expect } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import type { Progress } from '@/rules/schemas/progress';
import { api, setProgress, type Slug } from './data';
import { type, until } from './user';

export const search = (query: string) => type('Search poses', query);

export async function memberWith(slug: Slug, progress: Partial<Progress>) {
  const user = await api.signIn('premium');
  await setProgress(user, slug, progress);
  return user;
}

export function expectCards(...names: string[]) {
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
