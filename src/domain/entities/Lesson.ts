import type { TechniqueId } from './Spread';

interface TextBlock {
  type: 'heading' | 'paragraph' | 'tip';
  text: string;
}

export interface CardsBlock {
  type: 'cards';
  cards: number[];
  caption: string;
}

interface SpreadBlock {
  spreadId: string;
  placements: number[];
  caption: string;
}

export interface BoardBlock extends SpreadBlock {
  type: 'board';
  /** Counted from 1. */
  highlightedPositions: number[];
}

export interface TechniqueBlock extends SpreadBlock {
  type: 'technique';
  technique: TechniqueId;
  /** Counted from 1. */
  originPosition: number;
}

export type LessonBlock = TextBlock | CardsBlock | BoardBlock | TechniqueBlock;

export interface Lesson {
  id: string;
  /** Counted from 1. */
  order: number;
  title: string;
  summary: string;
  coverCard: number;
  /** The spread of the Guided Reading that follows the lesson, if any. */
  guidedSpreadId: string | null;
  body: LessonBlock[];
}
