import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { App } from '../../src/App';
import { LoginChooser } from '../fakes/LoginChooser';
import { ControlsButton } from './ControlsButton';
import { connectPhone, stackConnection } from './stackConnection';
import { StackUnreachableScreen } from './StackUnreachableScreen';

/** While connecting, it renders nothing over the launch screen. */
export function DevApp(): ReactElement {
  const connection = useStore(stackConnection);
  return (
    <SafeAreaProvider>
      {connection.status === 'unreachable' && (
        <StackUnreachableScreen
          reason={connection.reason}
          onRetry={connectPhone}
        />
      )}
      {connection.status === 'connected' && (
        <>
          <App services={connection.services} />
          <ControlsButton registry={connection.registry} />
          <LoginChooser logins={connection.logins} />
        </>
      )}
    </SafeAreaProvider>
  );
}
