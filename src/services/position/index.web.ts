import { queryBrowserPermission, type Permission } from '../permission';
import { toFix, type PositionService } from './types';

export function createPositionService(): PositionService {
  // Safari goes on reporting "prompt" after the user has answered.
  let answered: Permission = 'undetermined';
  return {
    async checkPermission() {
      const permission = await queryBrowserPermission('geolocation');
      return permission === 'undetermined' ? answered : permission;
    },
    async requestPermission() {
      answered = await new Promise<Permission>((resolve) =>
        navigator.geolocation.getCurrentPosition(
          () => resolve('granted'),
          (error) => resolve(error.code === error.PERMISSION_DENIED ? 'blocked' : 'granted'),
          { maximumAge: Infinity, timeout: 1000 },
        ),
      );
      return answered;
    },
    watch(onFix, onError) {
      const watch = navigator.geolocation.watchPosition((reading) => onFix(toFix(reading)), onError, {
        enableHighAccuracy: true,
      });
      return () => navigator.geolocation.clearWatch(watch);
    },
  };
}
