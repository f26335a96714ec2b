import { saveBank } from '@/services/library/bankCommands';
import { recordAnswer } from '@/services/practice/recordAnswer';
import { startSession } from '@/services/practice/startSession';
import { getSessionQuestion, listOutcomes } from '@/services/storage/sessionOrderRepository';
import { createRange } from '@/utils/createRange';

export const BANK_NAME = 'Planets';
export const CORRECT_OPTION = 'Jupiter';
export const WRONG_OPTION = 'Mars';

export function buildQuestion(overrides = {}) {
  return {
    type: 'single',
    stem: 'Which planet is the largest?',
    options: [WRONG_OPTION, CORRECT_OPTION, 'Venus', 'Saturn'],
    correct: [1],
    explanation: null,
    ...overrides,
  };
}

/** The stems are 'Stem 1?', 'Stem 2?' and so on. */
export function buildQuestions(questionCount) {
  return createRange(questionCount).map((index) => buildQuestion({ stem: `Stem ${index + 1}?` }));
}

/** The paragraphs of a Word document with inline answers. A question with no answer has no answer line. */
export function buildDocumentLines(questions) {
  return questions.flatMap(({ stem, options, correct }, index) => [
    `${index + 1}. ${stem}`,
    ...options.map((option, optionIndex) => `${'ABCD'[optionIndex]}. ${option}`),
    ...(correct.length > 0 ? [`Answer: ${correct.map((optionIndex) => 'ABCD'[optionIndex]).join('')}`] : []),
  ]);
}

export function buildTikuText(overrides = {}) {
  const file = { format: 'tiku', version: 1, bank: { name: BANK_NAME }, questions: buildQuestions(2) };
  return JSON.stringify({ ...file, ...overrides }, null, 2);
}

/** Saves a bank and returns its id. */
export function seedBank(context, questions, name = BANK_NAME) {
  return saveBank(context, { name, questions }, 'docx');
}

/** Answers the question at questionIndex with the option whose text is optionText. */
export async function answerByText(context, sessionId, questionIndex, optionText) {
  const { question, optionOrder } = await getSessionQuestion(context.database, sessionId, questionIndex);
  const displayIndex = optionOrder.indexOf(question.options.indexOf(optionText));
  return recordAnswer(context, sessionId, questionIndex, [displayIndex]);
}

/** Starts a session, answers its first questions with optionTexts and leaves it open. Returns its id. */
export async function seedSession(context, bankId, optionTexts, mode = 'sequential') {
  const sessionId = await startSession(context, bankId, mode);
  for (const [questionIndex, optionText] of optionTexts.entries()) {
    await answerByText(context, sessionId, questionIndex, optionText);
  }
  return sessionId;
}

/** Returns the session's whole stored order. */
export async function listSessionQuestions({ database }, sessionId) {
  const outcomes = await listOutcomes(database, sessionId);
  return Promise.all(
    outcomes.map(({ questionIndex }) => getSessionQuestion(database, sessionId, questionIndex)),
  );
}

export async function countRows(connection, tableName) {
  const [{ rowCount }] = await connection.readRows(`SELECT count(*) AS rowCount FROM ${tableName}`, []);
  return rowCount;
}

/** Makes every statement of the given kind fail, such as 'UPDATE ON sessions'. Returns the undo function. */
export async function injectWriteFailure(connection, statementKind) {
  await connection.runScript(
    `CREATE TEMP TRIGGER injected_failure BEFORE ${statementKind}
     BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`,
  );
  return () => connection.runScript('DROP TRIGGER injected_failure');
}
