import { useCallback, useRef, useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { NoQuestionsCard } from '@/components/bank/NoQuestionsCard';
import { QuestionListRow } from '@/components/question/QuestionListRow';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { FORM_SCROLL_PROPS, layout } from '@/components/ui/layout';
import { MessageCard } from '@/components/ui/MessageCard';
import { PendingScreen } from '@/components/ui/PendingScreen';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { TextField } from '@/components/ui/TextField';
import { QUESTION_PAGE_SIZE } from '@/constants/limits';
import { useFocusQuery } from '@/hooks/useFocusQuery';
import { loadQuestionList } from '@/services/library/bankQueries';

import type { StackScreenProps } from './screenProps';

export function QuestionBrowserScreen({ route }: StackScreenProps<'QuestionBrowser'>): ReactElement {
  const { bankId } = route.params;
  const listRef = useRef<FlatList>(null);
  const [searchText, setSearchText] = useState('');
  // Every reload reads from the first row to rowLimit, so the scroll position survives an edit.
  const [rowLimit, setRowLimit] = useState(QUESTION_PAGE_SIZE);
  const query = useFocusQuery(
    useCallback(
      (services) => loadQuestionList(services, bankId, searchText, rowLimit),
      [bankId, rowLimit, searchText],
    ),
  );

  function changeSearchText(text: string): void {
    setSearchText(text);
    setRowLimit(QUESTION_PAGE_SIZE);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const header = <StackHeader title="Questions" />;
  if (query.status !== 'loaded') return <PendingScreen header={header} query={query} />;

  const { questions, isFiltered } = query.data;
  const noMatchesCard = (
    <MessageCard
      icon="search"
      tone="neutral"
      title="No matching questions"
      message="Try fewer or different words."
    />
  );
  return (
    <Screen header={header}>
      <View style={layout.listContent}>
        <TextField
          label="Search questions"
          isLabelHidden
          placeholder="Search questions"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          value={searchText}
          onChangeText={changeSearchText}
          leading={<Icon name="search" color="textMuted" />}
          trailing={
            searchText !== '' && (
              <IconButton icon="close-circle" label="Clear search" onPress={() => changeSearchText('')} />
            )
          }
        />
      </View>
      <FlatList
        {...FORM_SCROLL_PROPS}
        ref={listRef}
        data={questions}
        contentContainerStyle={layout.listContent}
        renderItem={({ item }) => <QuestionListRow {...item} />}
        onEndReached={() => {
          if (questions.length === rowLimit) setRowLimit(rowLimit * 2);
        }}
        onEndReachedThreshold={3}
        ListEmptyComponent={isFiltered ? noMatchesCard : <NoQuestionsCard />}
      />
    </Screen>
  );
}
