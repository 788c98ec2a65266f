import { encode } from 'uqr';

export const NOTES_ICON = icon(
  '<path d="M8.5 18V6l11-2.5V16"/><circle cx="6" cy="18" r="2.5"/><circle cx="17" cy="16" r="2.5"/>'
);

/** Stands for a text step, which is often on the floor. */
export const FEET_ICON = icon(
  '<path d="M4.5 13C2 8 4 2 7.5 2S11 8 8.5 13v3a2 2 0 0 1-4 0zm0 0h4M19.5 17C22 12 20 6 16.5 6S13 12 15.5 17v3a2 2 0 0 0 4 0zm0 0h-4"/>'
);

/** The dark squares as one SVG path. Whoever draws it leaves white around it. */
export function qrPath(text: string): { path: string; size: number } {
  const { data, size } = encode(text, { ecc: 'M', border: 0 });
  const squares = data.flatMap((row, y) =>
    row.flatMap((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : []))
  );
  return { path: squares.join(''), size };
}

export function qrCode(text: string): string {
  const { path, size } = qrPath(text);
  return `<svg class="qr" viewBox="0 0 ${size} ${size}" shape-rendering="crispEdges" aria-hidden="true"><path d="${path}"/></svg>`;
}

function icon(shapes: string): string {
  return `<svg class="icon" viewBox="0 0 24 24" aria-hidden="true">${shapes}</svg>`;
}
