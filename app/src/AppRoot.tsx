import '../global.css';
import './lib/configureZod';
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import { AppProviders } from './providers/AppProviders';
import type { AppServices } from './services/appServices';

// The import mode must match the `asyncRoutes` option in app.config.js.
const routeContext =
  process.env.EXPO_OS === 'web' && process.env.NODE_ENV === 'production'
    ? require.context('../app', true, /\.tsx$/, 'lazy')
    : require.context('../app', true, /\.tsx$/, 'sync');

export function AppRoot({ services }: { services: AppServices }): ReactElement {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
