import { createStore } from 'zustand';
import type { LatLng } from '@/lib/geo';
import type { PositionService } from '@/services/position/types';

export const PLACES = {
  Seopjikoji: { lat: 33.4291, lng: 126.9282 },
  'Dongmun Market': { lat: 33.5135, lng: 126.5268 },
  'Seogwipo harbour': { lat: 33.2425, lng: 126.5612 },
  'Hallasan summit': { lat: 33.3617, lng: 126.5292 },
  'Seoul (mainland)': { lat: 37.5665, lng: 126.978 },
};

export type Whereabouts = (LatLng & { accuracyM?: number }) | 'denied' | 'device';

export const simulation = createStore<{ at: Whereabouts }>(() => ({ at: PLACES.Seopjikoji }));

export function simulatePosition(device: PositionService): PositionService {
  const answer = (ask: PositionService['checkPermission']) => async () => {
    const { at } = simulation.getState();
    return at === 'device' ? ask() : at === 'denied' ? 'blocked' : 'granted';
  };
  return {
    checkPermission: answer(device.checkPermission),
    requestPermission: answer(device.requestPermission),
    watch(onFix, onError) {
      if (simulation.getState().at === 'device') return device.watch(onFix, onError);
      function report() {
        const { at } = simulation.getState();
        if (typeof at === 'object') onFix({ lat: at.lat, lng: at.lng, accuracyM: at.accuracyM ?? 5, at: Date.now() });
      }
      report();
      const timer = setInterval(report, 500);
      return () => clearInterval(timer);
    },
  };
}
