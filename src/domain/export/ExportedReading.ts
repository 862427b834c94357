import type { Cell } from '@/domain/entities/Spread';

export interface ExportedCard extends Cell {
  cardNumber: number;
  cardName: string;
  label: string;
}

/** Everything that a PDF or image may show. The exporters never receive a `Reading`. */
export interface ExportedReading {
  title: string;
  createdAt: number;
  clientName: string;
  readerName: string;
  question: string;
  notes: string;
  /** In position order. */
  cards: ExportedCard[];
  /** Makes spreading a `Reading` into this type a compile error. */
  privateNotes?: never;
}
