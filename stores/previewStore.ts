import { createStore, type StoreApi } from 'zustand';

import {
  confirmCard,
  createCardFromDraft,
  createCardFromExcludedItem,
  editCard,
  type CardStatus,
  type PreviewCard,
} from '@/services/library/previewCard';
import type { ExcludedItem, ParseResult } from '@/types/import';
import type { QuestionContent } from '@/types/question';
import { createRange } from '@/utils/createRange';

export type PreviewFilter = 'all' | 'review' | 'excluded';

export interface PreviewState {
  bankName: string;
  /** Indexed by card id. A removed card keeps its slot, so that ids never change. */
  cards: PreviewCard[];
  /** The cards that Save writes, in order. */
  cardIds: number[];
  excludedItems: ExcludedItem[];
  filter: PreviewFilter;
  /** Incremented on every selection of a filter, including the current one. */
  filterSelectionCount: number;
  /** Fixed when the filter is selected, so that a corrected card keeps its position. */
  visibleCardIds: number[];
  editingCardId: number | null;

  setBankName(bankName: string): void;
  selectFilter(filter: PreviewFilter): void;
  setEditingCard(cardId: number | null): void;
  updateCard(cardId: number, content: QuestionContent): void;
  confirmCards(cardIds: number[]): void;
  removeCards(cardIds: number[]): void;
  /** Turns the item into a card and opens it for editing at the top of "To review". */
  addExcludedItem(item: ExcludedItem): void;
}

export type PreviewStore = StoreApi<PreviewState>;

export function listCardIds({ cards, cardIds }: PreviewState, status: CardStatus): number[] {
  return cardIds.filter((cardId) => cards[cardId].status === status);
}

export function countCardsByStatus({ cards, cardIds }: PreviewState): Record<CardStatus, number> {
  const counts = { unanswered: 0, invalid: 0, unconfirmed: 0, missingImage: 0, ready: 0 };
  for (const cardId of cardIds) counts[cards[cardId].status] += 1;
  return counts;
}

function listFlaggedCardIds({ cards, cardIds }: PreviewState): number[] {
  return cardIds.filter((cardId) => cards[cardId].status !== 'ready');
}

function replaceCards(
  cards: PreviewCard[],
  cardIds: number[],
  update: (card: PreviewCard) => PreviewCard,
): PreviewCard[] {
  const nextCards = cards.slice();
  for (const cardId of cardIds) nextCards[cardId] = update(cards[cardId]);
  return nextCards;
}

/** Holds one parsed document until it is saved. Each open preview has its own store. */
export function createPreviewStore(
  initialName: string,
  { questions, excludedItems }: ParseResult,
): PreviewStore {
  const initialCardIds = createRange(questions.length);
  return createStore<PreviewState>((set) => ({
    bankName: initialName,
    cards: questions.map(createCardFromDraft),
    cardIds: initialCardIds,
    excludedItems,
    filter: 'all',
    filterSelectionCount: 0,
    visibleCardIds: initialCardIds,
    editingCardId: null,

    setBankName: (bankName) => set({ bankName }),

    selectFilter: (filter) =>
      set((state) => ({
        filter,
        filterSelectionCount: state.filterSelectionCount + 1,
        visibleCardIds: filter === 'review' ? listFlaggedCardIds(state) : state.cardIds,
        editingCardId: null,
      })),

    setEditingCard: (editingCardId) => set({ editingCardId }),

    updateCard: (cardId, content) =>
      set(({ cards }) => ({ cards: replaceCards(cards, [cardId], (card) => editCard(card, content)) })),

    confirmCards: (cardIds) => set(({ cards }) => ({ cards: replaceCards(cards, cardIds, confirmCard) })),

    removeCards: (cardIds) => {
      const removedIds = new Set(cardIds);
      const isKept = (cardId: number): boolean => !removedIds.has(cardId);
      set((state) => ({
        cardIds: state.cardIds.filter(isKept),
        visibleCardIds: state.visibleCardIds.filter(isKept),
      }));
    },

    addExcludedItem: (item) =>
      set((state) => {
        const cardId = state.cards.length;
        return {
          cards: [...state.cards, createCardFromExcludedItem(item)],
          cardIds: [...state.cardIds, cardId],
          excludedItems: state.excludedItems.filter((otherItem) => otherItem !== item),
          filter: 'review',
          filterSelectionCount: state.filterSelectionCount + 1,
          visibleCardIds: [cardId, ...listFlaggedCardIds(state)],
          editingCardId: cardId,
        };
      }),
  }));
}
