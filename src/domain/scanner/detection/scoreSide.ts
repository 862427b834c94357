import { getIntervalMean, type SupportedLine } from './supportedLine';

/** The fraction of a side, at each end, that a rounded corner can occupy. */
export const CORNER_FRACTION = 0.06;

const MIN_SIDE_LENGTH = 30;
const MIN_COVERAGE = 0.3;
const MIN_SCORE = 0.4;
/** How far past each corner to look for a continuing edge, as a fraction of the side. */
const OVERSHOOT_FRACTION = 0.15;
const OVERSHOOT_PENALTY = 0.4;

/**
 * Scores the part of `line` between two positions as a side of a card, from 0 (rejected) to 1. A
 * card's edge covers the side and stops at its corners, whereas wood grain and stripes continue.
 */
export function scoreSide(line: SupportedLine, from: number, to: number): number {
  const start = from < to ? from : to;
  const end = from < to ? to : from;
  const length = end - start;
  const margin = CORNER_FRACTION * length;
  const isVisible = start + margin >= line.start && end - margin <= line.end;
  if (!isVisible || length < MIN_SIDE_LENGTH) return 0;

  const coverage = getIntervalMean(line, line.cumulativeSupport, start + margin, end - margin);
  if (coverage < MIN_COVERAGE) return 0;

  const overshoot = OVERSHOOT_FRACTION * length;
  const contrast = getIntervalMean(line, line.cumulativeContrast, start, end);
  const contrastBefore = getIntervalMean(line, line.cumulativeContrast, start - overshoot, start);
  const contrastAfter = getIntervalMean(line, line.cumulativeContrast, end, end + overshoot);
  const score =
    Math.sqrt(Math.min(1, coverage)) *
    (1 - OVERSHOOT_PENALTY * Math.min(1, contrastBefore / contrast)) *
    (1 - OVERSHOOT_PENALTY * Math.min(1, contrastAfter / contrast));
  return score < MIN_SCORE ? 0 : score;
}
