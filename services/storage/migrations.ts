const RANDOM_ID = 'TEXT PRIMARY KEY NOT NULL DEFAULT (lower(hex(randomblob(8))))';
/** For large tables: a bank's rows stay adjacent in every index. Repositories return the id as text. */
const SEQUENTIAL_ID = 'INTEGER PRIMARY KEY AUTOINCREMENT';

const VERSION_1 = `
CREATE TABLE banks (
  id ${RANDOM_ID},
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 100),
  source_type TEXT NOT NULL CHECK (source_type IN ('doc', 'docx', 'tiku')),
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL,
  question_count INTEGER NOT NULL DEFAULT 0,
  attempted_count INTEGER NOT NULL DEFAULT 0,
  mastered_count INTEGER NOT NULL DEFAULT 0,
  mistake_count INTEGER NOT NULL DEFAULT 0
);

CREATE TABLE questions (
  id ${SEQUENTIAL_ID},
  bank_id TEXT NOT NULL REFERENCES banks (id) ON DELETE CASCADE,
  sort_order INTEGER NOT NULL,
  type TEXT NOT NULL CHECK (type IN ('single', 'multiple', 'truefalse')),
  needs_review INTEGER NOT NULL,
  revision INTEGER NOT NULL DEFAULT 1,
  last_attempt_correct INTEGER,
  movable_option_count INTEGER NOT NULL,
  stem TEXT NOT NULL,
  search_text TEXT NOT NULL,
  options TEXT NOT NULL,
  correct TEXT NOT NULL,
  explanation TEXT
);
CREATE UNIQUE INDEX questions_by_bank ON questions (bank_id, sort_order);

CREATE TABLE sessions (
  id ${RANDOM_ID},
  bank_id TEXT NOT NULL REFERENCES banks (id) ON DELETE CASCADE,
  mode TEXT NOT NULL CHECK (mode IN ('sequential', 'shuffled', 'mistakes')),
  question_index INTEGER NOT NULL DEFAULT 0,
  state TEXT NOT NULL CHECK (state IN ('active', 'paused', 'finished')),
  started_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL
);
CREATE INDEX sessions_by_bank ON sessions (bank_id);
CREATE UNIQUE INDEX open_session_by_bank ON sessions (bank_id) WHERE state <> 'finished';

CREATE TABLE session_questions (
  session_id TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
  question_index INTEGER NOT NULL,
  question_id INTEGER NOT NULL REFERENCES questions (id) ON DELETE CASCADE,
  option_order TEXT NOT NULL,
  PRIMARY KEY (session_id, question_index)
) WITHOUT ROWID;
CREATE INDEX session_questions_by_question ON session_questions (question_id);

CREATE TABLE attempts (
  id ${SEQUENTIAL_ID},
  question_id INTEGER REFERENCES questions (id) ON DELETE SET NULL,
  bank_id TEXT NOT NULL REFERENCES banks (id) ON DELETE CASCADE,
  session_id TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
  question_revision INTEGER NOT NULL,
  chosen TEXT NOT NULL,
  is_correct INTEGER NOT NULL,
  answered_at INTEGER NOT NULL,
  day TEXT NOT NULL
);
CREATE UNIQUE INDEX attempts_by_session ON attempts (session_id, question_id);
CREATE INDEX attempts_by_question ON attempts (question_id);
CREATE INDEX attempts_by_bank ON attempts (bank_id);

CREATE TABLE mistake_entries (
  id ${SEQUENTIAL_ID},
  question_id INTEGER NOT NULL UNIQUE REFERENCES questions (id) ON DELETE CASCADE,
  bank_id TEXT NOT NULL REFERENCES banks (id) ON DELETE CASCADE,
  added_at INTEGER NOT NULL,
  wrong_count INTEGER NOT NULL DEFAULT 1
);
CREATE INDEX mistake_entries_by_bank ON mistake_entries (bank_id, wrong_count DESC, added_at);

CREATE TABLE daily_totals (
  day TEXT NOT NULL,
  bank_id TEXT NOT NULL REFERENCES banks (id) ON DELETE CASCADE,
  answer_count INTEGER NOT NULL,
  correct_count INTEGER NOT NULL,
  PRIMARY KEY (day, bank_id)
) WITHOUT ROWID;
CREATE INDEX daily_totals_by_bank ON daily_totals (bank_id);

-- These triggers maintain every derived value, so that no screen counts questions or attempts.

CREATE TRIGGER after_attempt_insert AFTER INSERT ON attempts BEGIN
  UPDATE questions SET last_attempt_correct = NEW.is_correct WHERE id = NEW.question_id;
  INSERT INTO daily_totals (day, bank_id, answer_count, correct_count)
  VALUES (NEW.day, NEW.bank_id, 1, NEW.is_correct)
  ON CONFLICT DO UPDATE SET answer_count = answer_count + 1, correct_count = correct_count + NEW.is_correct;
END;

CREATE TRIGGER after_question_insert AFTER INSERT ON questions BEGIN
  UPDATE banks SET question_count = question_count + 1 WHERE id = NEW.bank_id;
END;

CREATE TRIGGER after_last_attempt_update AFTER UPDATE OF last_attempt_correct ON questions BEGIN
  UPDATE banks SET
    attempted_count = attempted_count + (OLD.last_attempt_correct IS NULL),
    mastered_count = mastered_count + (NEW.last_attempt_correct IS 1) - (OLD.last_attempt_correct IS 1)
  WHERE id = NEW.bank_id;
END;

CREATE TRIGGER after_question_delete AFTER DELETE ON questions BEGIN
  UPDATE banks SET
    question_count = question_count - 1,
    attempted_count = attempted_count - (OLD.last_attempt_correct IS NOT NULL),
    mastered_count = mastered_count - (OLD.last_attempt_correct IS 1)
  WHERE id = OLD.bank_id;
END;

CREATE TRIGGER after_mistake_insert AFTER INSERT ON mistake_entries BEGIN
  UPDATE banks SET mistake_count = mistake_count + 1 WHERE id = NEW.bank_id;
END;

CREATE TRIGGER after_mistake_delete AFTER DELETE ON mistake_entries BEGIN
  UPDATE banks SET mistake_count = mistake_count - 1 WHERE id = OLD.bank_id;
END;
`;

/** MIGRATIONS[n] upgrades schema version n to n + 1. Append to this list; never edit a released entry. */
export const MIGRATIONS: readonly string[] = [VERSION_1];
