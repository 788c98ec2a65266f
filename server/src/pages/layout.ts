import escapeHtml from 'escape-html';
import type { Language } from '@/rules/languages';

// The app's dark theme. Styles are inline, since mail readers drop style sheets.
// Every part takes plain text and escapes it.
const COLORS = {
  ground: '#15152A',
  panel: '#1F1F3A',
  line: '#3A3A5E',
  text: '#F6F3EA',
  muted: '#A9A8C4',
  gold: '#FFCB47',
  goldEdge: '#B8860B',
  onGold: '#1B1A33',
};

const BUTTON_STYLE = `display:block;margin:24px 0;padding:14px 16px;border:0;border-radius:4px;border-bottom:4px solid ${COLORS.goldEdge};background:${COLORS.gold};color:${COLORS.onGold};font-size:16px;font-weight:700;text-align:center;text-decoration:none`;

export function htmlDocument(
  language: Language,
  title: string,
  parts: string[]
): string {
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="dark">
<title>${escapeHtml(title)}</title>
</head>
<body style="margin:0;background:${COLORS.ground}">
<div role="main" style="max-width:480px;margin:0 auto;padding:40px 16px;background:${COLORS.ground};color:${COLORS.text};font:16px/1.5 system-ui,Helvetica,Arial,sans-serif;overflow-wrap:break-word">
${wordmark()}
<h1 style="margin:24px 0 12px;font-size:28px;line-height:1.2">${escapeHtml(title)}</h1>
${parts.join('\n')}
</div>
</body>
</html>`;
}

export function heading(text: string): string {
  return `<h2 style="margin:24px 0 4px;font-size:18px;color:${COLORS.gold}">${escapeHtml(text)}</h2>`;
}

export function paragraph(text: string): string {
  return `<p style="margin:0 0 12px">${escapeHtml(text)}</p>`;
}

export function aside(text: string): string {
  return `<p style="margin:12px 0 0;font-size:14px;color:${COLORS.muted}">${escapeHtml(text)}</p>`;
}

export function button(label: string, href: string): string {
  return `<a href="${escapeHtml(href)}" style="${BUTTON_STYLE}">${escapeHtml(label)}</a>`;
}

/** Posts to the page's own address. */
export function postButton(label: string): string {
  return `<form method="post"><button style="width:100%;font:inherit;${BUTTON_STYLE}">${escapeHtml(label)}</button></form>`;
}

export function quietLink(label: string, href: string): string {
  return `<a href="${escapeHtml(href)}" style="display:inline-block;padding:12px 24px 12px 0;font-size:14px;color:${COLORS.gold}">${escapeHtml(label)}</a>`;
}

export function codeBox(code: string): string {
  return `<p translate="no" style="margin:0;padding:16px 8px;border:1px solid ${COLORS.line};border-radius:4px;background:${COLORS.panel};font:700 24px ui-monospace,Menlo,Consolas,monospace;letter-spacing:2px;text-align:center;-webkit-user-select:all;user-select:all">${escapeHtml(code)}</p>`;
}

/** A hoop on its strap, drawn with borders: mail readers hide pictures and SVG. */
function wordmark(): string {
  return `<div style="width:3px;height:14px;margin-left:14px;background:${COLORS.gold}"></div>
<div style="color:${COLORS.gold};font-size:22px;font-weight:700;line-height:31px"><span style="display:inline-block;width:25px;height:25px;margin-right:10px;border:3px solid ${COLORS.gold};border-radius:50%;vertical-align:top"></span>Lyrid</div>`;
}
