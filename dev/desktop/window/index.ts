import { registerRootComponent } from 'expo';
import { createApp } from '@/app/createApp';
import { withHost } from '@/desktop/window/services';
import { createRig } from '@/dev/rig';
import { createDeviceServices } from '@/services';

const { services } = createRig(createDeviceServices(), 'desktop');

void withHost(services, window.kettletime).then((joined) =>
  registerRootComponent(createApp(joined)),
);
