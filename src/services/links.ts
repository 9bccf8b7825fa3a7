import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import type { LatLng } from '@/lib/geo';
import { dialNumber } from '@/lib/phone';

/** Other apps on the device. Each call rejects when there is none for the job. */
export type Links = {
  dial(phone: string): Promise<unknown>;
  openMaps(place: LatLng, name: string): Promise<unknown>;
  /** Missing in a browser, which cannot open its own settings. */
  openSettings?: () => Promise<unknown>;
};

function mapsUrl({ lat, lng }: LatLng, name: string): string {
  // Brackets would end the label in a geo: address, and encodeURIComponent leaves them.
  const label = encodeURIComponent(name).replace(/\(/g, '%28').replace(/\)/g, '%29');
  const apple = Platform.OS === 'ios' || (Platform.OS === 'web' && /iPhone|iPad|Macintosh/.test(navigator.userAgent));
  return apple ? `maps://?ll=${lat},${lng}&q=${label}` : `geo:${lat},${lng}?q=${lat},${lng}(${label})`;
}

export function createLinks(): Links {
  return {
    dial: (phone) => Linking.openURL(`tel:${dialNumber(phone)}`),
    openMaps: (place, name) => Linking.openURL(mapsUrl(place, name)),
    openSettings: Platform.OS === 'web' ? undefined : Linking.openSettings,
  };
}
