import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Root } from '@/root';
import { createServices, type Services } from '@/services';
import { createApi } from '@/services/api';
import { simulatePosition } from './simulated-position';
import { simulateSensing } from './simulated-sensing';
import { SimulatorControl } from './simulator-control';

// The backend runs on the machine that serves this bundle, whether a browser or a phone asked for it.
const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? globalThis.location.hostname;
const device = createServices();

const services: Services = {
  ...device,
  api: createApi(`http://${host}:${process.env.EXPO_PUBLIC_DEV_API_PORT}`, { allowPlainHttp: true }),
  position: simulatePosition(device.position),
  ...simulateSensing(device),
};

registerRootComponent(() => (
  <SafeAreaProvider>
    <Root services={services}>
      <SimulatorControl />
    </Root>
  </SafeAreaProvider>
));
