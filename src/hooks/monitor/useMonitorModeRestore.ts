import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import {
  isMonitorModeOpen,
  updateMonitorSettings,
} from '../../monitor/device/monitorSettings';
import { useServices } from '../../services/Services';
import { useAccount } from '../useAccount';

/**
 * Reopens Monitor Mode when the app was terminated in it. This follows the navigation
 * state, because the screen also unmounts when Android destroys the activity.
 */
export function useMonitorModeRestore(): void {
  const navigation = useNavigation();
  const { camera } = useServices();
  const { store } = useAccount();

  useEffect(() => {
    if (
      isMonitorModeOpen(store) &&
      camera.getPermissionStatus('camera') === 'granted'
    ) {
      navigation.navigate('MonitorMode');
    }
    return navigation.addListener('state', () => {
      const routes = navigation.getState()?.routes ?? [];
      const isOpen = routes.some(({ name }) => name === 'MonitorMode');
      if (isOpen !== isMonitorModeOpen(store)) {
        updateMonitorSettings(store, { isMonitorModeOpen: isOpen });
      }
    });
  }, [camera, navigation, store]);
}
