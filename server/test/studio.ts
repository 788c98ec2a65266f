import { beforeAll, beforeEach } from 'vitest';
import type { Flow } from '@/rules/schemas/flow';
import { startTestApi, type TestApi, type TestUser } from './api';
import { createFlow, itemsOf } from './flows';

interface Studio {
  api: TestApi;
  coach: TestUser;
  student: TestUser;
  /** The coach's, and not yet shared. */
  flow: Flow;
}

/** Starts an API for the file, and hands `take` a new coach, student and flow before each test. */
export function beforeEachInStudio(take: (studio: Studio) => unknown): void {
  let api: TestApi;
  beforeAll(async () => {
    api = await startTestApi();
    return api.close;
  });
  beforeEach(async () => {
    const coach = await api.signIn('premium', { name: 'Coach' });
    const student = await api.signIn('free', { name: 'Student' });
    const flow = await createFlow(coach, {
      items: itemsOf(api.poses.mermaid, api.poses.gazelle),
    });
    await take({ api, coach, student, flow });
  });
}
