import type { LessonCompletion } from '@/domain/entities/LessonCompletion';
import type { PracticeRecord } from '@/domain/entities/PracticeRecord';
import type { SavedPair } from '@/domain/entities/SavedPair';
import type { Repositories } from '@/domain/repositories/Database';

import type { SqliteConnection } from '../SqliteConnection';
import { upsertRow } from '../sqlStatements';

interface CardNoteRow {
  card_number: number;
  text: string;
  keywords_json: string;
  updated_at: number;
}

export function createCardNoteRepository(connection: SqliteConnection): Repositories['cardNotes'] {
  return {
    async list() {
      const rows = await connection.getAllAsync<CardNoteRow>('SELECT * FROM card_notes', []);
      return rows.map((row) => ({
        cardNumber: row.card_number,
        text: row.text,
        keywords: JSON.parse(row.keywords_json),
        updatedAt: row.updated_at,
      }));
    },
    save: (note) =>
      upsertRow<CardNoteRow>(connection, 'card_notes', {
        card_number: note.cardNumber,
        text: note.text,
        keywords_json: JSON.stringify(note.keywords),
        updated_at: note.updatedAt,
      }),
  };
}

export function createSavedPairRepository(
  connection: SqliteConnection,
): Repositories['savedPairs'] {
  return {
    list: () =>
      connection.getAllAsync<SavedPair>(
        `SELECT id, subject_card_number AS subjectCardNumber,
                modifier_card_number AS modifierCardNumber,
                created_at AS createdAt, updated_at AS updatedAt
         FROM saved_pairs ORDER BY created_at, id`,
        [],
      ),
    save: (pair) =>
      upsertRow(connection, 'saved_pairs', {
        id: pair.id,
        subject_card_number: pair.subjectCardNumber,
        modifier_card_number: pair.modifierCardNumber,
        created_at: pair.createdAt,
        updated_at: pair.updatedAt,
      }),
    async delete(id) {
      await connection.runAsync('DELETE FROM saved_pairs WHERE id = ?', [id]);
    },
  };
}

export function createLessonCompletionRepository(
  connection: SqliteConnection,
): Repositories['lessonCompletions'] {
  return {
    list: () =>
      connection.getAllAsync<LessonCompletion>(
        'SELECT lesson_id AS lessonId, updated_at AS updatedAt FROM lesson_completions',
        [],
      ),
    save: (completion) =>
      upsertRow(connection, 'lesson_completions', {
        lesson_id: completion.lessonId,
        updated_at: completion.updatedAt,
      }),
  };
}

export function createPracticeRecordRepository(
  connection: SqliteConnection,
): Repositories['practiceRecords'] {
  return {
    list: () =>
      connection.getAllAsync<PracticeRecord>(
        `SELECT card_number AS cardNumber, correct_count AS correctCount,
                incorrect_count AS incorrectCount, streak_length AS streakLength,
                updated_at AS updatedAt
         FROM practice_records`,
        [],
      ),
    save: (record) =>
      upsertRow(connection, 'practice_records', {
        card_number: record.cardNumber,
        correct_count: record.correctCount,
        incorrect_count: record.incorrectCount,
        streak_length: record.streakLength,
        updated_at: record.updatedAt,
      }),
  };
}
