import type { Scene } from './scene';

const TIMED = { as: 'premium', route: '/flow/{flow}/practice' } as const;

type Stage = Parameters<NonNullable<Scene['act']>>[0];

/** The first tap ends the count-in. */
async function goToStep({ phone, t }: Stage, number: number) {
  for (let tap = 0; tap < number; tap++) await phone.tap(t.practice.nextStep);
}

async function practiceStep(stage: Stage, number: number) {
  await stage.phone.tap(stage.t.practice.start);
  await goToStep(stage, number);
}

export const scenes: Record<string, Scene> = {
  'practice-setup': TIMED,
  'practice-count-in': { ...TIMED, act: (stage) => practiceStep(stage, 0) },
  'practice-step': { ...TIMED, act: (stage) => practiceStep(stage, 2) },
  'practice-paused': {
    ...TIMED,
    async act(stage) {
      await practiceStep(stage, 8);
      await stage.phone.tap(stage.t.pose.pause);
    },
  },
  'practice-go-to': {
    ...TIMED,
    async act(stage) {
      await practiceStep(stage, 5);
      await stage.phone.tap(new RegExp(`^${stage.t.practice.goTo}`));
    },
  },
  'practice-untimed': {
    ...TIMED,
    as: 'free',
    act: (stage) => practiceStep(stage, 1),
  },
  'practice-summary': {
    ...TIMED,
    as: 'free',
    act: (stage) => practiceStep(stage, 5),
  },
  'practice-timing': {
    ...TIMED,
    act: ({ phone, t }) => phone.tap(t.timing.action),
  },
  'practice-timing-review': {
    ...TIMED,
    async act(stage) {
      const { phone, t } = stage;
      await phone.tap(t.timing.action);
      await phone.confirm(t.practice.start);
      await goToStep(stage, 3);
      await phone.tap(t.common.close);
    },
  },
};
