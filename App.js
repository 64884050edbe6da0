import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CurrentTheme } from './src/components/base/theming';
import CrashBoundary from './src/components/CrashBoundary';
import DialogHost from './src/components/DialogHost';
import ToastHost from './src/components/ToastHost';
import { THEMES } from './src/config/theme';
import Launch from './src/navigation/Launch';

export default function App() {
  const theme = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <CurrentTheme value={theme}>
          <CrashBoundary>
            <Launch />
          </CrashBoundary>
          <DialogHost />
          <ToastHost />
          <StatusBar style="auto" />
        </CurrentTheme>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
