import type { ReadingSummary } from '@/domain/entities/Reading';
import { getClientKey, parseSearchTerms } from '@/domain/readings/readingSearch';
import type { ReadingPageRequest } from '@/domain/repositories/ReadingRepository';

import type { SqliteConnection, SqlValue } from '../SqliteConnection';

type SummaryRow = Omit<ReadingSummary, 'placements'> & { placementsJson: string };
type Condition = [sql: string, ...parameters: SqlValue[]];

export async function selectReadingSummaries(
  connection: SqliteConnection,
  request: ReadingPageRequest,
): Promise<ReadingSummary[]> {
  const conditions = createConditions(request);
  const rows = await connection.getAllAsync<SummaryRow>(
    `SELECT id, deck_id AS deckId, spread_name AS spreadName, question, client_name AS clientName,
       placements_json AS placementsJson, created_at AS createdAt
     FROM readings
     WHERE ${conditions.map(([sql]) => sql).join(' AND ')}
     ORDER BY created_at DESC, id DESC
     LIMIT ?`,
    [...conditions.flatMap(([, ...parameters]) => parameters), request.limit],
  );
  return rows.map(({ placementsJson, ...row }) => ({
    ...row,
    placements: JSON.parse(placementsJson),
  }));
}

function createConditions({ filter, cursor }: ReadingPageRequest): Condition[] {
  const conditions: Condition[] = [[`status = 'saved'`]];
  if (cursor) conditions.push(['(created_at, id) < (?, ?)', cursor.createdAt, cursor.id]);
  if (filter.spreadId) conditions.push(['spread_id = ?', filter.spreadId]);
  if (filter.deckId) conditions.push(['deck_id = ?', filter.deckId]);
  if (filter.clientName) conditions.push(['client_key = ?', getClientKey(filter.clientName)]);
  // Unlike LIKE, instr has no wildcard characters to escape.
  for (const term of parseSearchTerms(filter.searchText ?? '')) {
    conditions.push(['instr(search_text, ?) > 0', term]);
  }
  return conditions;
}
