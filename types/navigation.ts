import type { SessionSummary } from './session';

export type RootStackParamList = {
  Tabs: undefined;
  Import: { importId: number };
  BankDetail: { bankId: string };
  Practice: { sessionId: string };
  SessionSummary: SessionSummary;
  QuestionBrowser: { bankId: string };
  QuestionEditor: { questionId: string };
  MistakeDetail: { questionId: string; wrongCount: number };
};

export type TabParamList = {
  Library: undefined;
  Mistakes: undefined;
  Stats: undefined;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging types useNavigation.
    interface RootParamList extends RootStackParamList {}
  }
}
