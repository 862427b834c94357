// Times are milliseconds since the Unix epoch. Built-in decks and spreads have id-only rows, so that
// the foreign keys of readings hold; their content is bundled with the app.
export const INITIAL_SCHEMA = `
CREATE TABLE settings (
  key TEXT PRIMARY KEY,
  value_json TEXT NOT NULL,
  updated_at INTEGER NOT NULL
) STRICT;

CREATE TABLE decks (
  id TEXT PRIMARY KEY,
  is_built_in INTEGER NOT NULL DEFAULT 0,
  name TEXT,
  created_at INTEGER,
  updated_at INTEGER
) STRICT;

INSERT INTO decks (id, is_built_in) VALUES ('heirloom', 1), ('nocturne', 1), ('carnival', 1);

CREATE TABLE deck_images (
  deck_id TEXT NOT NULL REFERENCES decks (id) ON DELETE CASCADE,
  slot INTEGER NOT NULL CHECK (slot BETWEEN 0 AND 36),
  file_name TEXT NOT NULL,
  thumbnail_file_name TEXT NOT NULL,
  source TEXT NOT NULL,
  updated_at INTEGER NOT NULL,
  PRIMARY KEY (deck_id, slot)
) STRICT;

CREATE TABLE spreads (
  id TEXT PRIMARY KEY,
  is_built_in INTEGER NOT NULL DEFAULT 0,
  name TEXT,
  purpose TEXT,
  layout_type TEXT,
  row_count INTEGER,
  column_count INTEGER,
  allowed_techniques_json TEXT,
  positions_json TEXT,
  created_at INTEGER,
  updated_at INTEGER
) STRICT;

INSERT INTO spreads (id, is_built_in) VALUES
  ('three-cards', 1), ('box-of-nine', 1), ('grand-tableau-8x4', 1), ('grand-tableau-9x4', 1),
  ('single-card', 1), ('past-present-future', 1), ('five-cards', 1), ('seven-cards', 1),
  ('fifteen', 1), ('two-paths', 1), ('relationship', 1), ('week-ahead', 1);

CREATE TABLE readings (
  id TEXT PRIMARY KEY,
  deck_id TEXT NOT NULL REFERENCES decks (id),
  spread_id TEXT NOT NULL REFERENCES spreads (id),
  status TEXT NOT NULL CHECK (status IN ('draft', 'saved')),
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL,
  mode TEXT NOT NULL,
  shuffle_json TEXT NOT NULL,
  placements_json TEXT NOT NULL,
  significator INTEGER,
  question TEXT NOT NULL,
  client_name TEXT NOT NULL,
  -- Derived on every write. They precede the long columns, which lists and searches never read.
  client_key TEXT NOT NULL,
  spread_name TEXT NOT NULL,
  search_text TEXT NOT NULL,
  notes TEXT NOT NULL,
  private_notes TEXT NOT NULL,
  spread_json TEXT NOT NULL
) STRICT;

-- Includes search_text, so that a search scans the index and reads only the matching rows.
CREATE INDEX readings_by_status ON readings (status, created_at, id, search_text);
CREATE INDEX readings_by_deck ON readings (deck_id, status, created_at, id);
CREATE INDEX readings_by_spread ON readings (spread_id, status, created_at, id);
CREATE INDEX readings_by_client ON readings (status, client_key, created_at, id, client_name);

CREATE TABLE card_notes (
  card_number INTEGER PRIMARY KEY,
  text TEXT NOT NULL,
  keywords_json TEXT NOT NULL,
  updated_at INTEGER NOT NULL
) STRICT;

CREATE TABLE saved_pairs (
  id TEXT PRIMARY KEY,
  subject_card_number INTEGER NOT NULL,
  modifier_card_number INTEGER NOT NULL,
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL
) STRICT;

CREATE TABLE lesson_completions (
  lesson_id TEXT PRIMARY KEY,
  updated_at INTEGER NOT NULL
) STRICT;

CREATE TABLE practice_records (
  card_number INTEGER PRIMARY KEY,
  correct_count INTEGER NOT NULL,
  incorrect_count INTEGER NOT NULL,
  streak_length INTEGER NOT NULL,
  updated_at INTEGER NOT NULL
) STRICT;
`;
