import * as Location from 'expo-location';
import { fromExpoPermission } from '../permission';
import { toFix, type PositionService } from './types';

// Android waits for both intervals and iOS ignores the time, so the "5 s or 20 m" rule is applied by the store.
const OPTIONS = { accuracy: Location.Accuracy.High, timeInterval: 1000, distanceInterval: 0 };

export function createPositionService(): PositionService {
  // Android's "turn on location" dialog sends the app to the background. Shown on each return, it would never end.
  let mayShowUserSettingsDialog = false;
  return {
    checkPermission: () => Location.getForegroundPermissionsAsync().then(fromExpoPermission),
    async requestPermission() {
      const answer = await Location.requestForegroundPermissionsAsync();
      mayShowUserSettingsDialog = answer.granted;
      return fromExpoPermission(answer);
    },
    watch(onFix, onError) {
      const options = { ...OPTIONS, mayShowUserSettingsDialog };
      mayShowUserSettingsDialog = false;
      // With location services off, Android accepts the watch and emits neither a fix nor an error.
      Location.hasServicesEnabledAsync().then((isEnabled) => {
        if (!isEnabled) onError();
      }, onError);
      const started = Location.watchPositionAsync(options, (reading) => onFix(toFix(reading)), onError).catch(onError);
      return () => void started.then((subscription) => subscription?.remove());
    },
  };
}
