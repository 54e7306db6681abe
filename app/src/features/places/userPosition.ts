import type { Position } from '@sumbi/core/places/distance';
import { Linking, Platform } from 'react-native';
import { create } from 'zustand';
import { i18n } from '../../locales/i18n';
import { getCurrentPosition } from '../../services/location';
import { showToast } from '../../services/toast';

/** The last position that the user asked for. It is never stored or sent to the server. */
export const useUserPositionStore = create<{ position: Position | null; isLocating: boolean }>(
  () => ({ position: null, isLocating: false }),
);

/** Returns the device's position, or null after telling the user why there is none. */
export async function locateUser(): Promise<Position | null> {
  useUserPositionStore.setState({ isLocating: true });
  const result = await getCurrentPosition();
  const position = result.status === 'granted' ? result.position : null;
  useUserPositionStore.setState({ position, isLocating: false });

  if (result.status === 'unavailable') showToast(i18n.t('places:location.unavailable'));
  if (result.status === 'denied') {
    const settingsAction = {
      label: i18n.t('actions.openSettings'),
      onPress: () => void Linking.openSettings(),
    };
    showToast(i18n.t('places:location.denied'), Platform.OS === 'web' ? undefined : settingsAction);
  }
  return position;
}
