import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';

/** A screen opened by a link may have nothing under it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** An id that names no flow opens the editor on a new one. */
export function openNewFlow(firstPoseId?: string): void {
  router.push({
    pathname: '/flow/[id]/edit',
    params: { id: randomUUID(), pose: firstPoseId },
  });
}

/** Carries a callback to the next screen, as route parameters cannot. */
interface Handoff<Result> {
  expect: (callback: ((result: Result) => void) | undefined) => void;
  /** Calls it, once. */
  deliver: (result: Result) => void;
}

function createHandoff<Result = void>(): Handoff<Result> {
  let waiting: ((result: Result) => void) | undefined;
  return {
    expect(callback) {
      waiting = callback;
    },
    deliver(result) {
      const callback = waiting;
      waiting = undefined;
      callback?.(result);
    },
  };
}

/** The pose ids chosen in "Add poses", in the order tapped. */
export const afterPickingPoses = createHandoff<string[]>();
