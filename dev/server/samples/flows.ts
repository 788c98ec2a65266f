import type { FlowContent } from '@/rules/schemas/flow';
import type { FlowItem } from '@/rules/schemas/flowItem';
import { testEmail, type TestLogin } from '../../testLogins';

/** Without a slug, it is a text step. */
export type SampleStep = Partial<FlowItem> & { slug?: string };

interface SampleShare {
  to: TestLogin;
  hoursAgo: number;
  seen: boolean;
  /** Empty text is "Got it". `step` counts from 0. */
  replies?: { text: string; hoursAgo: number; step?: number }[];
}

export interface SampleFlow {
  title: string;
  type: FlowContent['type'];
  description: string;
  music?: string;
  musicTitle?: string;
  musicSeconds?: number;
  daysAgo: number;
  items: ([slug: string, cue?: string] | SampleStep)[];
  /** Goes with each of its shares. */
  message?: string;
  shares?: SampleShare[];
}

const PIANO_PLAYLIST =
  'https://open.spotify.com/playlist/37i9dQZF1DX4sWSpwq3LiO';
const CLAIR_DE_LUNE = 'https://www.youtube.com/watch?v=CvFH_6DNRCY&t=42';
const GYMNOPEDIE = 'https://youtu.be/S-Xm7s9eGxU';

/** Those of a class who have no account yet. */
function students(day: string, length: number): string[] {
  return Array.from({ length }, (_, at) => `${day}${at + 1}@lyrid.test`);
}

export const SAMPLE_CLASSES: Partial<
  Record<TestLogin, Record<string, string[]>>
> = {
  coach: {
    'Monday L1': [
      testEmail('free'),
      testEmail('empty-free'),
      testEmail('lapsed'),
      ...students('monday', 5),
    ],
    'Thursday L2': [
      testEmail('premium'),
      testEmail('empty-premium'),
      ...students('thursday', 4),
    ],
  },
};

export const SAMPLE_FLOWS: Partial<Record<TestLogin, SampleFlow[]>> = {
  free: [
    {
      title: 'My first sequence',
      type: 'training',
      description:
        'What we covered in the beginner course. Twice through on each side.',
      music: PIANO_PLAYLIST,
      daysAgo: 9,
      items: [
        ['straight-arm-hang', 'Ten seconds, shoulders active'],
        ['delilah'],
        ['basic-sit', 'Sit tall and breathe'],
        ['mermaid'],
      ],
    },
  ],
  premium: [
    {
      title: 'Moonlight solo',
      type: 'routine',
      description:
        'For the studio showcase. Start the spin on the floor and keep it slow.',
      music: CLAIR_DE_LUNE,
      musicTitle: 'Clair de lune',
      musicSeconds: 150,
      daysAgo: 4,
      items: [
        { label: 'Floor intro', seconds: 25, cue: 'Walk in on the piano' },
        { slug: 'delilah', side: 'right', seconds: 10, cue: 'Spin first' },
        { slug: 'basic-sit', seconds: 8 },
        { slug: 'mermaid', side: 'left', seconds: 12, cue: 'Sweep the arm' },
        { slug: 'man-in-the-moon', side: 'left', seconds: 15 },
        { slug: 'amazon', side: 'right', seconds: 15, cue: 'One full turn' },
        { slug: 'gazelle', side: 'right', seconds: 10 },
        { slug: 'no-hands-gazelle', seconds: 15, cue: 'On the high note' },
        { slug: 'knee-hang', seconds: 15, cue: 'Stay still' },
        { label: 'Final bow', seconds: 10 },
      ],
      message: 'Is the ending too slow?',
      shares: [
        {
          to: 'coach',
          hoursAgo: 70,
          seen: true,
          replies: [
            { text: 'The ending is lovely. Keep it.', hoursAgo: 2 },
            { text: 'Hold it two counts longer', hoursAgo: 1, step: 3 },
          ],
        },
      ],
    },
    {
      title: 'Grip and core',
      type: 'training',
      description: 'Three rounds, with a minute of rest between them.',
      daysAgo: 19,
      items: [
        ['straight-arm-hang', 'Thirty seconds'],
        ['birds-nest'],
        ['knee-hang', 'Five slow sit-ups'],
        ['wine-glass'],
        ['straight-arm-hang', 'Twenty seconds'],
      ],
    },
    {
      title: 'Ten-minute warm-up',
      type: 'warmup',
      description: 'After wrists and shoulders on the floor.',
      music: PIANO_PLAYLIST,
      daysAgo: 47,
      items: [
        ['straight-arm-hang', 'Eight shoulder shrugs'],
        ['knee-hang'],
        ['delilah', 'Both sides'],
        ['basic-sit'],
      ],
    },
  ],
  coach: [
    {
      title: 'Showcase group piece',
      type: 'routine',
      description:
        'Learn the order before rehearsal. We will set the counts together.',
      music: GYMNOPEDIE,
      musicTitle: 'Gymnopédie No. 1',
      musicSeconds: 185,
      daysAgo: 2,
      items: [
        { label: 'Floor intro', seconds: 35, cue: 'Circle your hoop twice' },
        { slug: 'side-saddle', side: 'right', seconds: 20, cue: 'As one' },
        { slug: 'man-in-the-moon', side: 'left', seconds: 25 },
        { slug: 'wine-glass', seconds: 20, cue: 'Face the audience' },
        { slug: 'amazon', side: 'right', seconds: 25, cue: 'Neck long' },
        { slug: 'back-balance', seconds: 25, cue: 'Only with a spotter' },
        { slug: 'single-knee-hang', seconds: 20, cue: 'Or keep both knees on' },
      ],
      message: 'Both sides this week, please',
      shares: [
        { to: 'premium', hoursAgo: 3, seen: false },
        { to: 'free', hoursAgo: 3, seen: false },
        {
          to: 'lapsed',
          hoursAgo: 3,
          seen: true,
          replies: [
            { text: 'This one is hard on the left', hoursAgo: 1, step: 2 },
          ],
        },
      ],
    },
    {
      title: 'Beginner course, week 4',
      type: 'training',
      description:
        'Homework for open training. Use a low hoop and a crash mat.',
      daysAgo: 8,
      items: [
        { slug: 'knee-hang-with-hands', seconds: 10 },
        { slug: 'basic-sit', seconds: 15, cue: 'Find your balance first' },
        { slug: 'mermaid', side: 'left', seconds: 15, cue: 'Hips forward' },
        { slug: 'mermaid', side: 'right', seconds: 15 },
        { slug: 'birds-nest', seconds: 10, cue: 'Start shallow' },
        { label: 'Rest', seconds: 60 },
      ],
      shares: [
        {
          to: 'free',
          hoursAgo: 150,
          seen: true,
          replies: [{ text: '', hoursAgo: 20 }],
        },
        { to: 'premium', hoursAgo: 27, seen: false },
      ],
    },
    {
      title: 'Class warm-up',
      type: 'warmup',
      description:
        'How every class starts. Do it before training on your own, too.',
      music: PIANO_PLAYLIST,
      daysAgo: 60,
      items: [
        ['straight-arm-hang', 'Ten shrugs, arms straight'],
        ['knee-hang', 'Heels towards the seat'],
        ['birds-nest', 'Open the chest gently'],
      ],
      shares: [
        { to: 'premium', hoursAgo: 500, seen: true },
        { to: 'lapsed', hoursAgo: 900, seen: true },
      ],
    },
  ],
  lapsed: [
    {
      title: 'Open stage act',
      type: 'routine',
      description: 'Two minutes. The ending still needs work.',
      music: GYMNOPEDIE,
      daysAgo: 35,
      items: [
        ['basic-sit', 'Start facing away'],
        ['man-in-the-moon'],
        ['no-hands-gazelle'],
        ['knee-hang'],
      ],
      shares: [{ to: 'coach', hoursAgo: 700, seen: true }],
    },
    {
      title: 'Sunday practice',
      type: 'training',
      description: '',
      daysAgo: 70,
      items: [
        ['delilah'],
        ['mermaid', 'Weaker side first'],
        ['amazon'],
        ['gazelle'],
      ],
    },
  ],
};
