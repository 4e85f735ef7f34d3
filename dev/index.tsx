import { registerRootComponent } from 'expo';
import { LogBox, View } from 'react-native';
import { createApp } from '@/app/createApp';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { createDeviceServices } from '@/services';
import { createGlances } from '@/widgets';
import { address } from './address';
import { DevPanel } from './DevPanel';
import { createRig } from './rig';

// react-native-svg spells a valid attribute of the progress ring in a way that React remarks on.
LogBox.ignoreLogs([/transform-origin/]);

const rig = createRig(createDeviceServices(createGlances()), address.device);
const App = createApp(rig.services);

function AppWithTools() {
  return (
    <View style={{ flex: 1, flexDirection: 'row' }}>
      <App />
      <ThemeProvider>
        <DevPanel rig={rig} />
      </ThemeProvider>
    </View>
  );
}

registerRootComponent(address.tools ? AppWithTools : App);
