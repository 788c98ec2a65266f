import escapeHtml from 'escape-html';
import type { TFunction } from 'i18next';
import { formatTime } from '../../flows/times';
import { shownStarts, totalSeconds } from '../../flows/timing';
import type { Language } from '../../languages';
import { parseMusicLink } from '../../music';
import type { FlowContent } from '../../schemas/flow';
import type { FlowItem } from '../../schemas/flowItem';
import { FEET_ICON, NOTES_ICON, qrCode } from './drawings';
import {
  sheetStyles,
  type Paper,
  type SheetColors,
  type SheetFonts,
} from './styles';

export interface SheetPose {
  name: string;
  /** An address, or null for a picture that is not at hand. */
  picture: string | null;
}

interface Sheet {
  flow: FlowContent;
  ownerName: string;
  /** By id. A pose that is missing is shown as no longer available. */
  poses: Readonly<Record<string, SheetPose>>;
  language: Language;
  t: TFunction;
  fonts: SheetFonts;
  colors: SheetColors;
  /** Left out, the sheet is laid out as a web page. */
  paper?: Paper;
  /** What the QR code holds. */
  qrUrl?: string | null;
  cover?: string | null;
  /** The first is the main one. */
  buttons?: { label: string; url: string }[];
}

/** A flow as one HTML document with no script, for its link's page and for paper. */
export function flowSheet(sheet: Sheet): string {
  const { flow, language, t, fonts, colors, paper, qrUrl, cover } = sheet;
  const starts = shownStarts(flow.items);
  const steps = flow.items.map((item, index) =>
    step(sheet, item, index + 1, starts[index])
  );
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex, nofollow">
<meta name="referrer" content="no-referrer">
<title>${escapeHtml(flow.title)}</title>
<style>${sheetStyles(fonts, colors, steps.length, paper)}</style>
</head>
<body>
<main>
${cover ? `<img class="cover" src="${escapeHtml(cover)}" alt="">` : ''}
<header>
<div><h1>${escapeHtml(flow.title)}</h1>${summary(sheet)}${music(sheet)}</div>
${qrUrl ? qrCode(qrUrl) : ''}
</header>
${paragraph('description', flow.description)}
${buttonRow(sheet)}
<ol>${steps.join('')}</ol>
</main>
<footer>${paragraph('safety', t('sheet.safety'))}${paragraph('brand', 'Lyrid')}</footer>
</body>
</html>`;
}

function summary({ flow, ownerName, t }: Sheet): string {
  const total = totalSeconds(flow.items);
  const parts = [
    t('sheet.byline', { type: t(`flowType.${flow.type}`), name: ownerName }),
    t('steps.count', { count: flow.items.length }),
    total > 0 && formatTime(total),
  ];
  return paragraph('summary', joined(parts));
}

function music({ flow, t }: Sheet): string {
  const link = parseMusicLink(flow.music_url ?? '');
  // With no name, the address at least can be typed in from paper.
  const what = flow.music_title ?? link?.url.replace(/^https:\/\/(www\.)?/, '');
  if (!what) return '';
  const words = link?.startSeconds
    ? t('music.withStart', { what, time: formatTime(link.startSeconds) })
    : what;
  const content = `${NOTES_ICON}<span>${escapeHtml(words)}</span>`;
  return link
    ? `<a class="music" href="${escapeHtml(link.url)}" rel="noreferrer">${content}</a>`
    : `<p class="music">${content}</p>`;
}

function buttonRow({ buttons }: Sheet): string {
  if (!buttons) return '';
  const links = buttons.map(
    ({ label, url }) =>
      `<a href="${escapeHtml(url)}" rel="noreferrer">${escapeHtml(label)}</a>`
  );
  return `<nav>${links.join('')}</nav>`;
}

function step(
  { poses, t }: Sheet,
  { pose_id, label, side, seconds, cue }: FlowItem,
  number: number,
  start: number | undefined
): string {
  const pose = pose_id ? poses[pose_id] : undefined;
  const name = pose_id ? (pose?.name ?? t('pose.unavailable')) : (label ?? '');
  const picture = pose?.picture
    ? `<img class="picture" src="${escapeHtml(pose.picture)}" alt="">`
    : `<div class="picture">${pose_id ? '' : FEET_ICON}</div>`;
  const time = joined([
    start !== undefined && formatTime(start),
    seconds !== null && t('steps.seconds', { seconds }),
  ]);
  return `<li>
<div class="when">${number}${paragraph('time', time)}</div>
${picture}
<h2>${escapeHtml(side ? t(`sheet.side.${side}`, { name }) : name)}</h2>
${paragraph('cue', cue)}
</li>`;
}

function paragraph(className: string, text: string | null): string {
  return text ? `<p class="${className}">${escapeHtml(text)}</p>` : '';
}

function joined(parts: (string | false | null)[]): string {
  return parts.filter(Boolean).join(' · ');
}
