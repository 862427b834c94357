import { getCard } from '@/content/cards';
import type { Reading } from '@/domain/entities/Reading';
import { createSearchText, getClientKey } from '@/domain/readings/readingSearch';

export interface ReadingRow {
  id: string;
  deck_id: string;
  spread_id: string;
  status: Reading['status'];
  created_at: number;
  updated_at: number;
  mode: Reading['mode'];
  shuffle_json: string;
  placements_json: string;
  significator: number | null;
  question: string;
  client_name: string;
  client_key: string;
  spread_name: string;
  search_text: string;
  notes: string;
  private_notes: string;
  spread_json: string;
}

export function toReadingRow(reading: Reading): ReadingRow {
  const cardNames = reading.placements.map((cardNumber) => getCard(cardNumber).name);
  return {
    id: reading.id,
    deck_id: reading.deckId,
    spread_id: reading.spreadId,
    status: reading.status,
    created_at: reading.createdAt,
    updated_at: reading.updatedAt,
    mode: reading.mode,
    shuffle_json: JSON.stringify(reading.shuffle),
    placements_json: JSON.stringify(reading.placements),
    significator: reading.significator,
    question: reading.question,
    client_name: reading.clientName,
    client_key: getClientKey(reading.clientName),
    spread_name: reading.spread.name,
    search_text: createSearchText(reading, cardNames),
    notes: reading.notes,
    private_notes: reading.privateNotes,
    spread_json: JSON.stringify(reading.spread),
  };
}

export function toReading(row: ReadingRow): Reading {
  return {
    id: row.id,
    deckId: row.deck_id,
    spreadId: row.spread_id,
    status: row.status,
    createdAt: row.created_at,
    updatedAt: row.updated_at,
    mode: row.mode,
    shuffle: JSON.parse(row.shuffle_json),
    placements: JSON.parse(row.placements_json),
    significator: row.significator,
    question: row.question,
    clientName: row.client_name,
    notes: row.notes,
    privateNotes: row.private_notes,
    spread: JSON.parse(row.spread_json),
  };
}
