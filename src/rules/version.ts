import { compare, validate } from 'compare-versions';
import type { AppVersion } from './schemas/device';

/** A version that is unknown or unreadable never asks for an update. */
export function updateNeed(
  installed: string | undefined,
  version: AppVersion | undefined
): 'none' | 'available' | 'required' {
  if (!installed || !version) return 'none';
  // Staff type these into the database, perhaps with a space at the end.
  if (isBelow(installed, version.min_supported.trim())) return 'required';
  return isBelow(installed, version.latest.trim()) ? 'available' : 'none';
}

function isBelow(installed: string, other: string): boolean {
  return (
    validate(installed) && validate(other) && compare(installed, other, '<')
  );
}
