import { NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { FeedbackHost } from '@/components/shared/FeedbackHost';
import { AppNavigator } from '@/navigation/AppNavigator';
import { navigationTheme, paperTheme } from '@/theme/libraryThemes';

export function App() {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <PaperProvider theme={paperTheme}>
            <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
              <AppNavigator />
            </NavigationContainer>
            <FeedbackHost />
            <StatusBar style="dark" />
          </PaperProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
