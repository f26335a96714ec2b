import {
  DefaultTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState, type ReactElement } from 'react';

import { useOverlay } from '@/components/overlay/OverlayProvider';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { registerImportRequest } from '@/stores/importRequests';
import type { RootStackParamList } from '@/types/navigation';

import { BankDetailScreen } from './stack/BankDetailScreen';
import { ImportScreen } from './stack/ImportScreen';
import { MistakeDetailScreen } from './stack/MistakeDetailScreen';
import { PracticeScreen } from './stack/PracticeScreen';
import { QuestionBrowserScreen } from './stack/QuestionBrowserScreen';
import { QuestionEditorScreen } from './stack/QuestionEditorScreen';
import { SessionSummaryScreen } from './stack/SessionSummaryScreen';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

function useNavigationTheme(): Theme {
  const { colors, isDark } = useTheme();
  const { background, border, text } = colors;
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      background,
      border,
      text,
      card: colors.surface,
      primary: colors.success,
      notification: colors.danger,
    },
  };
}

export function RootNavigator(): ReactElement {
  const { incomingFiles } = useServices();
  const { dismissOverlay } = useOverlay();
  const theme = useNavigationTheme();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);

  // An incoming file is pushed above the current screen, so an open preview or session stays intact.
  useEffect(() => {
    if (!isReady) return undefined;
    return incomingFiles.subscribe((file) => {
      dismissOverlay();
      const importId = registerImportRequest({ file, pickedKind: null });
      navigationRef.dispatch(StackActions.push('Import', { importId }));
    });
  }, [dismissOverlay, incomingFiles, isReady, navigationRef]);

  return (
    <NavigationContainer ref={navigationRef} theme={theme} onReady={() => setIsReady(true)}>
      <Stack.Navigator screenOptions={{ headerShown: false, title: 'Quizleaf' }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="BankDetail" component={BankDetailScreen} />
        <Stack.Screen name="Practice" component={PracticeScreen} />
        <Stack.Screen name="SessionSummary" component={SessionSummaryScreen} />
        <Stack.Screen name="QuestionBrowser" component={QuestionBrowserScreen} />
        <Stack.Screen name="QuestionEditor" component={QuestionEditorScreen} />
        <Stack.Screen name="MistakeDetail" component={MistakeDetailScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
