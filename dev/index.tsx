import '@expo/metro-runtime';
import { AppRoot } from '@sumbi/app/src/AppRoot';
import type { AppServices } from '@sumbi/app/src/services/appServices';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { connectToDevServer } from './client/devServerOrigin';
import { localBilling } from './client/localBilling';
import { localPushGateway } from './client/localPushGateway';

const services: AppServices = { billing: localBilling, pushGateway: localPushGateway };

function DevApp(): ReactElement {
  return <AppRoot services={services} />;
}

connectToDevServer();
registerRootComponent(DevApp);
