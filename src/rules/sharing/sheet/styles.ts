/** The app's two themes. */
export type SheetColors = Record<'light' | 'dark', Record<string, string>>;

/** Addresses of Geologica Regular, Geologica SemiBold and Tektur Bold. */
export interface SheetFonts {
  regular: string;
  semibold: string;
  display: string;
}

/** In points, as the phone's printing takes them. */
export const PAPERS = {
  A4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};

export const PAPER_MARGIN = 32;

export type Paper = keyof typeof PAPERS;

// A longer flow is printed smaller, so that it takes fewer pages.
const LARGE_PRINT = { steps: 8, columns: 4, textPoints: 14 };
const SMALL_PRINT = { columns: 5, textPoints: 10.5 };

// Room for a footer of two lines.
const FOOTER_POINTS = 52;

// Steps are inline blocks, since WebKit prints a grid's cells cut across two pages.
const LAYOUT = `
* { box-sizing: border-box; margin: 0; padding: 0 }
html { -webkit-text-size-adjust: 100% }
body { color: var(--ink); font: 1rem/1.3 Geologica, system-ui, sans-serif; overflow-wrap: anywhere }
header { display: flex; gap: 1.5rem; justify-content: space-between; align-items: flex-start }
h1, .when, .brand { font-family: Tektur, system-ui, sans-serif; font-weight: 700 }
h1 { font-size: 1.85rem; line-height: 1.15 }
.summary, .cue, footer { color: var(--muted); font-size: .86rem; line-height: 1.38 }
.summary, .music, .description { margin-top: .45rem }
.music { display: flex; gap: .55rem; align-items: center; color: inherit }
.description { white-space: pre-line }
.icon { flex: none; width: 1.15rem; fill: none; stroke: currentColor; stroke-width: 2; stroke-linecap: round; stroke-linejoin: round }
.qr { flex: none; width: 78pt; margin-bottom: 5pt; fill: var(--ink) }
ol { margin: 1.4rem -.4rem 0; list-style: none; orphans: 1; widows: 1 }
li { display: inline-block; width: calc(99.99% / var(--columns)); padding: 0 .4rem 1.4rem; vertical-align: top; break-inside: avoid }
.when { display: flex; justify-content: space-between; font-size: .82rem; white-space: nowrap }
.time { color: var(--muted) }
.picture { display: flex; justify-content: center; align-items: center; width: 100%; aspect-ratio: 4/5; margin: .25rem 0 .4rem; border-radius: .27rem; object-fit: cover }
img.picture { background: var(--stage) }
div.picture { border: 1px dashed var(--muted) }
.picture .icon { width: 32% }
h2 { font-size: 1rem; font-weight: 600; line-height: 1.2 }
footer { display: flex; gap: 1.5rem; justify-content: space-between; padding-top: .7rem; border-top: 1px solid var(--line); break-inside: avoid }
.brand { flex: none }`;

const ON_SCREEN = `
html { --columns: 2; background: var(--ground); color-scheme: light dark }
@media (min-width: 34rem) { html { --columns: 3 } }
@media print, (min-width: 44rem) { html { --columns: 4 } }
body { max-width: 52rem; margin: 0 auto; padding: 1.5rem 1rem 2rem }
a.music { min-height: 44px }
.cover { display: block; width: 100%; max-height: 20rem; aspect-ratio: 16/9; margin-bottom: 1rem; border-radius: 4px; object-fit: cover }
nav { display: flex; flex-wrap: wrap; gap: .5rem; max-width: 26rem; margin-top: 1rem }
nav a { flex: 1; min-height: 44px; padding: .75rem; border: 1px solid var(--line); border-radius: 4px; background: var(--panel); color: inherit; font: 700 .9rem/1.3 Tektur, system-ui, sans-serif; text-align: center; text-decoration: none }
nav a:first-child { flex-basis: 100%; border: 0; border-bottom: 4px solid var(--edge); background: var(--fill); color: var(--night); font-size: 1.05rem }
@media print { html { background: none } nav, .cover { display: none } }`;

/** With no paper, the styles of a web page. */
export function sheetStyles(
  fonts: SheetFonts,
  colors: SheetColors,
  steps: number,
  paper?: Paper
): string {
  const dark = `@media screen and (prefers-color-scheme: dark) { ${theme(colors.dark)} }`;
  return [
    fontFace('Geologica', 400, fonts.regular),
    fontFace('Geologica', 600, fonts.semibold),
    fontFace('Tektur', 700, fonts.display),
    theme(colors.light),
    LAYOUT,
    paper ? onPaper(paper, steps) : ON_SCREEN + dark,
  ].join('\n');
}

// A ratio puts a short flow's footer at the foot of the page, however a phone scales its print.
function onPaper(paper: Paper, steps: number): string {
  const { columns, textPoints } =
    steps > LARGE_PRINT.steps ? SMALL_PRINT : LARGE_PRINT;
  const width = PAPERS[paper].width - 2 * PAPER_MARGIN;
  const height = PAPERS[paper].height - 2 * PAPER_MARGIN - FOOTER_POINTS;
  return `
@page { size: ${paper}; margin: ${PAPER_MARGIN}pt }
html { --columns: ${columns}; font-size: ${textPoints}pt }
a { text-decoration: none }
main { aspect-ratio: ${width}/${height} }`;
}

function fontFace(family: string, weight: number, url: string): string {
  return `@font-face { font-family: ${family}; font-weight: ${weight}; font-display: swap; src: url("${url}") }`;
}

function theme(colors: Record<string, string>): string {
  const variables = Object.entries(colors).map(
    ([name, color]) => `--${name}: ${color}`
  );
  return `html { ${variables.join('; ')} }`;
}
