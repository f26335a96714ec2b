import { createStore, type StoreApi } from 'zustand';

import { finishSession } from '@/services/practice/endSession';
import { moveToQuestion } from '@/services/practice/moveToQuestion';
import { recordAnswer } from '@/services/practice/recordAnswer';
import { resumeSession, type SessionStep } from '@/services/practice/resumeSession';
import type { ServiceContext } from '@/services/serviceContext';
import { findAdjacentIndex, listOutcomes, type Direction } from '@/services/storage/sessionOrderRepository';
import type { MistakeChange } from '@/types/mistake';
import type { QuestionOutcome, SessionSummary } from '@/types/session';
import { toggleIndex } from '@/utils/toggleIndex';

export interface PracticeState {
  /** Null until the session has loaded. */
  step: SessionStep | null;
  hasLoadFailed: boolean;
  /** Display indexes that are chosen but not yet submitted. */
  selectedIndexes: number[];
  /** The effect of the answer just given. Null on a question that is unanswered or revisited. */
  mistakeChange: MistakeChange | null;
  /** Set once the session has finished. */
  summary: SessionSummary | null;

  loadSession(): Promise<void>;
  toggleOption(displayIndex: number): void;
  submitAnswer(displayIndexes: number[]): Promise<void>;
  showAdjacentQuestion(direction: Direction): Promise<void>;
  showQuestion(questionIndex: number, questionNumber: number): Promise<void>;
  listOutcomes(): Promise<QuestionOutcome[]>;
  finishSession(): Promise<void>;
}

export type PracticeStore = StoreApi<PracticeState>;

/**
 * Holds only the question on screen, so that no action depends on the session's size. State changes
 * after the write has committed; an action that rejects leaves it as it was.
 */
export function createPracticeStore(services: ServiceContext, sessionId: string): PracticeStore {
  return createStore<PracticeState>((set, get) => {
    function getStep(): SessionStep {
      const { step } = get();
      if (!step) throw new Error(`sessionId=${sessionId} has not loaded`);
      return step;
    }

    return {
      step: null,
      hasLoadFailed: false,
      selectedIndexes: [],
      mistakeChange: null,
      summary: null,

      loadSession: async () => {
        set({ hasLoadFailed: false });
        try {
          const step = await resumeSession(services, sessionId);
          if (step) set({ step });
          else await get().finishSession();
        } catch {
          set({ hasLoadFailed: true });
        }
      },

      toggleOption: (displayIndex) =>
        set({ selectedIndexes: toggleIndex(get().selectedIndexes, displayIndex) }),

      submitAnswer: async (displayIndexes) => {
        const step = getStep();
        const { questionIndex } = step.sessionQuestion;
        const { sessionQuestion, mistakeChange } = await recordAnswer(
          services,
          sessionId,
          questionIndex,
          displayIndexes,
        );
        set({ step: { ...step, sessionQuestion }, mistakeChange });
        services.haptics.playEffect(sessionQuestion.attempt?.isCorrect ? 'correct' : 'wrong');
      },

      showAdjacentQuestion: async (direction) => {
        const { sessionQuestion, position } = getStep();
        const questionIndex = await findAdjacentIndex(
          services.database,
          sessionId,
          sessionQuestion.questionIndex,
          direction,
        );
        if (questionIndex === null) return;
        await get().showQuestion(questionIndex, position.questionNumber + (direction === 'next' ? 1 : -1));
      },

      showQuestion: async (questionIndex, questionNumber) => {
        const { mode, position } = getStep();
        const sessionQuestion = await moveToQuestion(services, sessionId, questionIndex);
        const step = { mode, position: { ...position, questionNumber }, sessionQuestion };
        set({ step, selectedIndexes: [], mistakeChange: null });
      },

      listOutcomes: () => listOutcomes(services.database, sessionId),

      finishSession: async () => set({ summary: await finishSession(services, sessionId) }),
    };
  });
}
