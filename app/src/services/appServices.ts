import { createContext, useContext } from 'react';
import type { Billing } from './billing';
import type { PushGateway } from './pushGateway';

/** What an entry point hands to the app. */
export interface AppServices {
  billing?: Billing;
  pushGateway?: PushGateway;
}

export const AppServicesContext = createContext<AppServices>({});

export function useAppServices(): AppServices {
  return useContext(AppServicesContext);
}
