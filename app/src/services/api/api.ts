import axios from 'axios';
import { clearSession, readSessionCredentials, saveSession } from '../../stores/sessionStore';
import { probeServer } from '../connectivity/connectivity';
import { createApiClient } from './apiClient';
import { getApiUrl } from './serverOrigin';

const http = axios.create();
http.interceptors.request.use((config) => ({ ...config, baseURL: getApiUrl('') }));

export const { callApi, sendAuthorized } = createApiClient({
  http,
  readCredentials: readSessionCredentials,
  onSessionRefreshed: saveSession,
  onSessionEnded: () => clearSession('expired'),
  onConnectionError: probeServer,
});
