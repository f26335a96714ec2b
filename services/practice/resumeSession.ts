import type { ServiceContext } from '@/services/serviceContext';
import type { RowReader } from '@/services/storage/database';
import {
  findUnansweredIndex,
  getSessionPosition,
  getSessionQuestion,
} from '@/services/storage/sessionOrderRepository';
import { findOpenSession, getSession } from '@/services/storage/sessionRepository';
import type { PracticeMode, ResumePoint, Session, SessionPosition, SessionQuestion } from '@/types/session';

/** What the practice screen shows at one position. */
export interface SessionStep {
  mode: PracticeMode;
  position: SessionPosition;
  sessionQuestion: SessionQuestion;
}

/** Returns the first unanswered index from session.index on, wrapping around; null when none is left. */
async function findResumeIndex(reader: RowReader, session: Session): Promise<number | null> {
  return (
    (await findUnansweredIndex(reader, session.id, session.index)) ??
    findUnansweredIndex(reader, session.id, 0)
  );
}

/** Returns where Continue opens, or null without an open session. A fully answered session is at its end. */
export async function findResumePoint(reader: RowReader, bankId: string): Promise<ResumePoint | null> {
  const session = await findOpenSession(reader, bankId);
  if (!session) return null;
  const resumeIndex = await findResumeIndex(reader, session);
  const position = await getSessionPosition(reader, session.id, resumeIndex ?? Number.MAX_SAFE_INTEGER);
  return { sessionId: session.id, mode: session.mode, ...position };
}

/** Returns the question to continue at, or null when every question is answered. It writes nothing. */
export async function resumeSession(
  { database }: ServiceContext,
  sessionId: string,
): Promise<SessionStep | null> {
  const session = await getSession(database, sessionId);
  const resumeIndex = await findResumeIndex(database, session);
  if (resumeIndex === null) return null;
  return {
    mode: session.mode,
    position: await getSessionPosition(database, sessionId, resumeIndex),
    sessionQuestion: await getSessionQuestion(database, sessionId, resumeIndex),
  };
}
