/** Writes the app's icons, splash and bundled pose pictures into assets/. */
import { copyFileSync, existsSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { MEDIA_FOLDER } from './pose-art/paths';

const ASSETS_FOLDER = path.resolve(__dirname, '../assets');

const COLOURS = {
  night: '#15152A',
  spotlight: '#35316A',
  gold: '#FFCB47',
  paleGold: '#FFE9A6',
  deepGold: '#D99A1C',
  strap: '#9C98CE',
  strapShade: '#6F6BA3',
  rose: '#FF8AA5',
  violet: '#B79CFF',
  starlight: '#FFFBEF',
};

/** Everything is drawn on a square this wide, then scaled. */
const CANVAS = 1024;
const MIDDLE = CANVAS / 2;
const HOOP = { y: 572, radius: 316, thickness: 50 };
const STAR = { x: 448, y: 646, radius: 118, innerRadius: 54 };
/** Streaks from the star's centre, sweeping out behind the hoop. */
const TRAIL = [
  'M-34 -30 Q130 -330 452 -452 Q180 -270 40 24Z',
  'M-8 -152 Q44 -254 140 -310 Q74 -226 -8 -152Z',
  'M136 -70 Q186 -172 280 -234 Q216 -146 136 -70Z',
];
/** Where the strap ends when it can't run off the top of the picture. */
const SHORT_STRAP_TOP = 24;

/** Android may mask all but a circle 66/108 as wide as an adaptive icon. */
const SCALE = { adaptive: 0.61, splash: 1, notification: 1 };
const NOTIFICATION_SIZE = 96;

/** Shown before anything is downloaded. */
const BUNDLED_POSES = [
  { file: 'welcome.webp', slug: 'delilah', source: '1.webp' },
  { file: 'premium-1.webp', slug: 'no-hands-gazelle', source: 'thumb.webp' },
  { file: 'premium-2.webp', slug: 'amazon', source: 'thumb.webp' },
  {
    file: 'premium-3.webp',
    slug: 'single-knee-hang-foot-grab',
    source: 'thumb.webp',
  },
];

const GRADIENTS = `
  <radialGradient id="sky" cy="0.55" r="0.62">
    <stop stop-color="${COLOURS.spotlight}"/>
    <stop offset="1" stop-color="${COLOURS.night}"/>
  </radialGradient>
  <linearGradient id="gold" x1="0.15" x2="0.85" y2="1">
    <stop stop-color="${COLOURS.paleGold}"/>
    <stop offset="0.35" stop-color="${COLOURS.gold}"/>
    <stop offset="0.65" stop-color="${COLOURS.gold}"/>
    <stop offset="1" stop-color="${COLOURS.deepGold}"/>
  </linearGradient>
  <linearGradient id="strap">
    <stop offset="0.5" stop-color="${COLOURS.strap}"/>
    <stop offset="0.5" stop-color="${COLOURS.strapShade}"/>
  </linearGradient>
  <linearGradient id="trail" y1="1" y2="0">
    <stop offset="0.1" stop-color="${COLOURS.gold}"/>
    <stop offset="0.5" stop-color="${COLOURS.rose}"/>
    <stop offset="0.9" stop-color="${COLOURS.violet}"/>
  </linearGradient>`;

const IN_COLOUR = {
  gold: 'url(#gold)',
  strap: 'url(#strap)',
  trail: 'url(#trail)',
  star: COLOURS.starlight,
};
const IN_WHITE = { gold: '#FFF', strap: '#FFF', trail: '#FFF', star: '#FFF' };
type Inks = typeof IN_COLOUR;

const SKY = `<rect width="${CANVAS}" height="${CANVAS}" fill="url(#sky)"/>`;

function hoopOnStrap(inks: Inks, strapTop: number): string {
  const bar = HOOP.y - HOOP.radius;
  const length = bar - strapTop;
  return `
    <circle cx="${MIDDLE}" cy="${HOOP.y}" r="${HOOP.radius}" fill="none"
      stroke="${inks.gold}" stroke-width="${HOOP.thickness}"/>
    <g transform="translate(${MIDDLE} ${bar})" fill="${inks.strap}">
      <rect x="-17" y="${-length}" width="34" height="${length}" rx="6"/>
      <path d="M-17 -96 L-31 -26 V24 q0 12 12 12 h38 q12 0 12 -12 V-26 L17 -96Z"/>
    </g>`;
}

function fallingStar(inks: Inks): string {
  const corners = Array.from({ length: 10 }, (_, i) => {
    const radius = i % 2 === 0 ? STAR.radius : STAR.innerRadius;
    const angle = (i * Math.PI) / 5;
    return `${radius * Math.sin(angle)},${-radius * Math.cos(angle)}`;
  });
  return `
    <g transform="translate(${STAR.x} ${STAR.y})">
      <path fill="${inks.trail}" d="${TRAIL.join(' ')}"/>
      <polygon points="${corners.join(' ')}"
        fill="${inks.star}" stroke="${inks.star}" stroke-width="18"
        stroke-linejoin="round"/>
    </g>`;
}

function floatingMark(inks: Inks, scale: number): string {
  const margin = MIDDLE * (1 - scale);
  return `
    <g transform="translate(${margin} ${margin}) scale(${scale})">
      ${fallingStar(inks)}${hoopOnStrap(inks, SHORT_STRAP_TOP)}
    </g>`;
}

function draw(shapes: string) {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS}" height="${CANVAS}">
      <defs>${GRADIENTS}</defs>${shapes}
    </svg>`;
  return sharp(Buffer.from(svg));
}

async function writeIcons(): Promise<void> {
  const icons = {
    // The App Store refuses an icon with an alpha channel.
    'icon.png': draw(
      SKY + fallingStar(IN_COLOUR) + hoopOnStrap(IN_COLOUR, -MIDDLE)
    ).removeAlpha(),
    'adaptive-icon.png': draw(floatingMark(IN_COLOUR, SCALE.adaptive)),
    'splash.png': draw(floatingMark(IN_COLOUR, SCALE.splash)),
    'notification-icon.png': draw(
      floatingMark(IN_WHITE, SCALE.notification)
    ).resize(NOTIFICATION_SIZE),
  };
  for (const [file, icon] of Object.entries(icons)) {
    await icon.toFile(path.join(ASSETS_FOLDER, file));
  }
}

function copyBundledPoses(): void {
  for (const { file, slug, source } of BUNDLED_POSES) {
    const picture = path.join(MEDIA_FOLDER, slug, source);
    if (!existsSync(picture)) {
      throw new Error(`${slug} has no pictures. Run npm run gen:poses first.`);
    }
    copyFileSync(picture, path.join(ASSETS_FOLDER, file));
  }
}

writeIcons()
  .then(copyBundledPoses)
  .catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
