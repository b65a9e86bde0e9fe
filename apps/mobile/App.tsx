import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ObstacleCard } from '@/components/launch/ObstacleCard';
import { FeedbackHost } from '@/components/shared/FeedbackHost';
import { LaunchGate } from '@/navigation/LaunchGate';
import { paperTheme } from '@/theme/libraryThemes';

const renderCrash = ({ resetErrorBoundary }: FallbackProps) => (
  <ObstacleCard obstacle="crashed" onRetry={resetErrorBoundary} />
);

export function App() {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <PaperProvider theme={paperTheme}>
            <StatusBar style="dark" />
            <ErrorBoundary fallbackRender={renderCrash}>
              <LaunchGate />
            </ErrorBoundary>
            <FeedbackHost />
          </PaperProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
