/**
 * An SQL expression for a whole Question as JSON text. Every column of every row is converted on its way
 * out of SQLite, so one column reads faster than ten.
 */
export const QUESTION_JSON = `json_object(
  'id', CAST(questions.id AS TEXT), 'bankId', questions.bank_id, 'order', sort_order, 'type', type,
  'stem', stem, 'options', json(options), 'correct', json(correct), 'explanation', explanation,
  'needsReview', json(iif(needs_review, 'true', 'false')), 'revision', revision)`;
