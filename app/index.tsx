import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { AppRoot } from './src/AppRoot';
import type { AppServices } from './src/services/appServices';

// A store's Billing and PushGateway adapters are passed here.
const services: AppServices = {};

function App(): ReactElement {
  return <AppRoot services={services} />;
}

registerRootComponent(App);
