import PlugZap from 'lucide-react-native/icons/plug-zap';
import Settings from 'lucide-react-native/icons/settings';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { ListGroup, ListRow } from '../ui';

export function MonitorSetupSteps(): ReactElement {
  return (
    <ListGroup>
      <ListRow
        icon={Smartphone}
        title="Sign in on a spare phone"
        subtitle="Install Doorstep and use this same account"
      />
      <ListRow
        icon={Settings}
        title="Open Settings in Doorstep"
        subtitle="Choose “Use this phone as a monitor”"
      />
      <ListRow
        icon={PlugZap}
        title="Plug it in and point it at the door"
        subtitle="It shows up here within a few seconds"
      />
    </ListGroup>
  );
}
