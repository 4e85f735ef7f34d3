import { registerRootComponent } from 'expo';
import { createApp } from '@/app/createApp';
import { createICloudStore } from '@/integrations/icloud';
import { createDeviceServices } from '@/services';
import { createGlances } from '@/widgets';

const services = createDeviceServices(createGlances());

// A publisher hands in `billing` and `push` here.
registerRootComponent(
  createApp({ ...services, sync: createICloudStore(services.device) }),
);
