import type { FlowContent } from '@/rules/schemas/flow';
import type { TestLogin } from '../../testLogins';

export interface SampleFlow {
  title: string;
  type: FlowContent['type'];
  description: string;
  music?: string;
  daysAgo: number;
  items: [slug: string, cue?: string][];
  shares?: { to: TestLogin; hoursAgo: number; seen: boolean }[];
}

const PIANO_PLAYLIST =
  'https://open.spotify.com/playlist/37i9dQZF1DX4sWSpwq3LiO';
const CLAIR_DE_LUNE = 'https://www.youtube.com/watch?v=CvFH_6DNRCY&t=42';
const GYMNOPEDIE = 'https://youtu.be/S-Xm7s9eGxU';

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
      daysAgo: 4,
      items: [
        ['delilah', 'Mount as the melody starts'],
        ['basic-sit'],
        ['mermaid', 'Sweep the free arm for four counts'],
        ['man-in-the-moon', 'Hold for one full turn'],
        ['amazon'],
        ['gazelle'],
        ['no-hands-gazelle', 'Let go on the high note'],
        ['knee-hang', 'Stay still until the music ends'],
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
      daysAgo: 2,
      items: [
        ['delilah', 'Everyone mounts on the right'],
        ['man-in-the-moon'],
        ['wine-glass', 'Face the audience'],
        ['amazon', 'Shoulder down, neck long'],
        ['back-balance', 'Only with a spotter'],
        ['single-knee-hang', 'Or keep both knees on the bar'],
      ],
      shares: [
        { to: 'premium', hoursAgo: 3, seen: false },
        { to: 'free', hoursAgo: 3, seen: false },
      ],
    },
    {
      title: 'Beginner course, week 4',
      type: 'training',
      description:
        'Homework for open training. Use a low hoop and a crash mat.',
      daysAgo: 8,
      items: [
        ['delilah'],
        ['basic-sit', 'Find your balance before moving on'],
        ['mermaid', 'Press the hips forward'],
        ['gazelle', 'Keep both hands on'],
        ['birds-nest'],
      ],
      shares: [
        { to: 'free', hoursAgo: 150, seen: true },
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
