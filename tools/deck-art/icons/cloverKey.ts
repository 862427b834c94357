import { repeat } from '../geometry/math';
import { traceEllipse, traceRectangle } from '../geometry/paths';

const LEAF_HALF = 'M0-14C-34-58-104-92-104-156C-104-218-26-232 0-176Z';
const LEAF =
  'M0-14C-34-58-104-92-104-156C-104-218-26-232 0-176C26-232 104-218 104-156C104-92 34-58 0-14Z';
const LEAF_OPENING =
  'M0-70C-26-96-66-118-66-155C-66-188-20-190 0-140C20-190 66-188 66-155C66-118 26-96 0-70Z';
const BIT = 'M20 404H146V446H106V474H146V516H118V544H20Z';
const SHAFT = traceRectangle([-25, 0], 50, 590, 25);
const COLLARS = [
  traceRectangle([-52, 222], 104, 30, 15),
  traceRectangle([-40, 262], 80, 20, 10),
  traceRectangle([-36, 366], 72, 20, 10),
];

function serializeLeaves(leafMarkup: string): string {
  return repeat(4, (index) => `<g transform="rotate(${45 + index * 90})">${leafMarkup}</g>`).join(
    '',
  );
}

/** Centres the key on the origin, on a diagonal, inside a circle of radius 420. */
function orientKey(markup: string): string {
  return `<g transform="rotate(-40) translate(-6 -172)">${markup}</g>`;
}

export function serializeKeySilhouette(color: string): string {
  const leaves = serializeLeaves(`<path fill-rule="evenodd" d="${LEAF}${LEAF_OPENING}"/>`);
  const stem = [BIT, SHAFT, ...COLLARS, traceEllipse([0, 0], 42)].map((d) => `<path d="${d}"/>`);
  return orientKey(`<g fill="${color}">${leaves}${stem.join('')}</g>`);
}

export function serializeGoldKey(): string {
  const leaves = serializeLeaves(`
    <path d="${LEAF}" fill="url(#leaf)"/>
    <path d="${LEAF_HALF}" fill="#fff3c4" opacity=".26"/>
    <path d="${LEAF_OPENING}" fill="url(#enamel)" stroke="#9a6c22" stroke-width="5"/>`);
  return orientKey(`
    <linearGradient id="metal">
      <stop stop-color="#b9852f"/><stop offset=".62" stop-color="#fbe7a6"/>
      <stop offset="1" stop-color="#d9a845"/>
    </linearGradient>
    <linearGradient id="leaf" x2="0" y2="1">
      <stop stop-color="#f6d882"/><stop offset="1" stop-color="#c8933a"/>
    </linearGradient>
    <linearGradient id="enamel" x2="0" y2="1">
      <stop stop-color="#2f7560"/><stop offset="1" stop-color="#143a2f"/>
    </linearGradient>
    <g stroke-linejoin="round">
      <path d="${BIT}" fill="url(#leaf)"/>
      ${[SHAFT, ...COLLARS].map((d) => `<path d="${d}" fill="url(#metal)"/>`).join('')}
      ${leaves}
      <path d="${traceEllipse([0, 0], 36)}" fill="url(#metal)" stroke="#9a6c22" stroke-width="4"/>
    </g>`);
}
