import type { CustomDeck, DeckImage } from '@/domain/entities/Deck';
import type { Repositories } from '@/domain/repositories/Database';

import type { SqliteConnection } from '../SqliteConnection';
import { upsertRow } from '../sqlStatements';

interface DeckRow {
  id: string;
  name: string;
  created_at: number;
  updated_at: number;
}

interface DeckImageRow {
  deck_id: string;
  slot: number;
  file_name: string;
  thumbnail_file_name: string;
  source: DeckImage['source'];
  updated_at: number;
}

export function createDeckRepository(connection: SqliteConnection): Repositories['decks'] {
  return {
    async list() {
      const deckRows = await connection.getAllAsync<DeckRow>(
        'SELECT * FROM decks WHERE NOT is_built_in ORDER BY created_at, id',
        [],
      );
      const imageRows = await connection.getAllAsync<DeckImageRow>('SELECT * FROM deck_images', []);
      return deckRows.map((deckRow) => toDeck(deckRow, imageRows));
    },

    async save(deck) {
      await upsertRow<DeckRow>(connection, 'decks', {
        id: deck.id,
        name: deck.name,
        created_at: deck.createdAt,
        updated_at: deck.updatedAt,
      });
      await connection.runAsync('DELETE FROM deck_images WHERE deck_id = ?', [deck.id]);
      for (const [slot, image] of Object.entries(deck.imagesBySlot)) {
        if (!image) continue;
        await upsertRow<DeckImageRow>(connection, 'deck_images', {
          deck_id: deck.id,
          slot: Number(slot),
          file_name: image.fileName,
          thumbnail_file_name: image.thumbnailFileName,
          source: image.source,
          updated_at: deck.updatedAt,
        });
      }
    },

    async delete(id) {
      await connection.runAsync('DELETE FROM decks WHERE id = ? AND NOT is_built_in', [id]);
    },
  };
}

function toDeck(deckRow: DeckRow, imageRows: DeckImageRow[]): CustomDeck {
  const imageEntries = imageRows
    .filter((row) => row.deck_id === deckRow.id)
    .map((row): [number, DeckImage] => [
      row.slot,
      { fileName: row.file_name, thumbnailFileName: row.thumbnail_file_name, source: row.source },
    ]);
  return {
    id: deckRow.id,
    name: deckRow.name,
    builtIn: false,
    artStyle: 'custom',
    imagesBySlot: Object.fromEntries(imageEntries),
    createdAt: deckRow.created_at,
    updatedAt: deckRow.updated_at,
  };
}
