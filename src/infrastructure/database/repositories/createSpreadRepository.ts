import type { LayoutType } from '@/domain/entities/Spread';
import type { Repositories } from '@/domain/repositories/Database';

import type { SqliteConnection } from '../SqliteConnection';
import { upsertRow } from '../sqlStatements';

interface SpreadRow {
  id: string;
  name: string;
  purpose: string;
  layout_type: LayoutType;
  row_count: number | null;
  column_count: number | null;
  allowed_techniques_json: string;
  positions_json: string;
  created_at: number;
  updated_at: number;
}

export function createSpreadRepository(connection: SqliteConnection): Repositories['spreads'] {
  return {
    async list() {
      const rows = await connection.getAllAsync<SpreadRow>(
        'SELECT * FROM spreads WHERE NOT is_built_in ORDER BY created_at, id',
        [],
      );
      return rows.map((row) => ({
        id: row.id,
        builtIn: false,
        name: row.name,
        purpose: row.purpose,
        layoutType: row.layout_type,
        rows: row.row_count,
        cols: row.column_count,
        allowedTechniques: JSON.parse(row.allowed_techniques_json),
        positions: JSON.parse(row.positions_json),
        createdAt: row.created_at,
        updatedAt: row.updated_at,
      }));
    },

    save: (spread) =>
      upsertRow<SpreadRow>(connection, 'spreads', {
        id: spread.id,
        name: spread.name,
        purpose: spread.purpose,
        layout_type: spread.layoutType,
        row_count: spread.rows,
        column_count: spread.cols,
        allowed_techniques_json: JSON.stringify(spread.allowedTechniques),
        positions_json: JSON.stringify(spread.positions),
        created_at: spread.createdAt,
        updated_at: spread.updatedAt,
      }),

    async delete(id) {
      await connection.runAsync('DELETE FROM spreads WHERE id = ? AND NOT is_built_in', [id]);
    },
  };
}
