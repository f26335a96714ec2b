import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { OverlayProvider } from '@/components/overlay/OverlayProvider';
import { ToastHost } from '@/components/overlay/toast';
import { layout } from '@/components/ui/layout';
import type { AppServices } from '@/types/services';

import { RootNavigator } from './RootNavigator';
import { ServicesProvider } from './ServicesProvider';

interface QuizleafAppProps {
  services: AppServices;
  /** Called when there is a screen to show: the database has opened, or has failed to. */
  onReady?: () => void;
}

export function QuizleafApp({ services, onReady }: QuizleafAppProps): ReactElement {
  return (
    <GestureHandlerRootView style={layout.fill}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="auto" />
        <ServicesProvider services={services} onReady={onReady}>
          <OverlayProvider>
            <RootNavigator />
          </OverlayProvider>
        </ServicesProvider>
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
