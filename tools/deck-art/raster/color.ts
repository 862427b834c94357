import { interpolate } from '../geometry/math';

/** Parses `#rrggbb` into three channels in [0, 1]. */
export function parseColor(hexColor: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255);
}

export function formatColor(channels: number[]): string {
  const digits = channels.map((value) =>
    Math.round(value * 255)
      .toString(16)
      .padStart(2, '0'),
  );
  return `#${digits.join('')}`;
}

export function mixColors(start: string, end: string, fraction: number): string {
  const endChannels = parseColor(end);
  return formatColor(
    parseColor(start).map((value, index) => interpolate(value, endChannels[index] ?? 0, fraction)),
  );
}
