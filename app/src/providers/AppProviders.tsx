import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmHost } from '../components/ConfirmHost';
import { ToastHost } from '../components/ToastHost';
import { AppServicesContext, type AppServices } from '../services/appServices';
import { queryClient } from '../services/queryClient';
import { initializeApp } from './initializeApp';
import { ThemeProvider } from './ThemeProvider';

void SplashScreen.preventAutoHideAsync();

interface AppProvidersProps {
  services: AppServices;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactElement | null {
  const [isInitialized, setIsInitialized] = useState(false);
  useEffect(() => void initializeApp().then(() => setIsInitialized(true)), []);
  if (!isInitialized) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1 }} onLayout={() => SplashScreen.hide()}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AppServicesContext value={services}>
            <QueryClientProvider client={queryClient}>
              <ThemeProvider overlay={<ToastHost />}>
                {children}
                <ConfirmHost />
              </ThemeProvider>
            </QueryClientProvider>
          </AppServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
