import { registerRootComponent } from 'expo';
import { createApp } from '@/app/createApp';
import { createDeviceServices } from '@/services';
import { withHost } from './services';

// A publisher hands in `billing` and `push` here.
void withHost(createDeviceServices(), window.kettletime).then((services) =>
  registerRootComponent(createApp(services)),
);
