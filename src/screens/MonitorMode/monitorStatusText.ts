import type { MonitorDevice } from '../../hooks/monitor/useMonitorDevice';

interface StatusText {
  title: string;
  description: string;
}

export function describeMonitorStatus({
  connection,
  recording,
  hasCameraError,
}: MonitorDevice): StatusText {
  if (hasCameraError) {
    return {
      title: 'The camera stopped',
      description:
        'Close any other app that uses it. We’ll try again in a moment.',
    };
  }
  if (recording) {
    return {
      title: 'Recording',
      description:
        connection === 'offline'
          ? 'This phone is offline, but still filming. The clip uploads when it reconnects.'
          : 'Recording stops by itself when the session ends.',
    };
  }
  if (connection === 'signedOut') {
    return {
      title: 'Please sign in again',
      description: 'Until then, this phone can’t record your sessions.',
    };
  }
  if (connection === 'offline') {
    return {
      title: 'This phone is offline',
      description:
        'It can’t hear from your other phone right now. Check the Wi-Fi, and it reconnects by itself.',
    };
  }
  return {
    title: connection === 'linked' ? 'Waiting for session' : 'Getting ready',
    description:
      'Recording starts by itself when you begin an absence on your other phone.',
  };
}
