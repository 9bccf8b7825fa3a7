import { useEffect, useEffectEvent, useState } from 'react';
import type { ViewDelta } from '@/lib/panorama/view';
import { turnBetween } from '@/lib/pose';
import { useServices } from '@/services/context';
import type { Direction } from '@/services/gyroscope/types';
import { useForeground } from './use-foreground';

/** Smaller rotations are sensor noise, which would make the view jitter while the device is at rest. */
const MIN_ROTATION_DEG = 0.1;

/** Reports relative rotation, so that the device can be held or mounted at any angle when the switch is turned on. */
export function useGyroscope(onRotate: (delta: ViewDelta) => void) {
  const { gyroscope } = useServices();
  const isForeground = useForeground();
  const [status, setStatus] = useState<'off' | 'on' | 'unavailable' | 'denied'>('off');
  const emitRotation = useEffectEvent(onRotate);

  useEffect(() => {
    if (status !== 'on' || !isForeground) return;
    let previous: Direction | undefined;
    function handleDirection(current: Direction) {
      previous ??= current;
      const delta = { yaw: turnBetween(previous.bearing, current.bearing), pitch: current.pitch - previous.pitch };
      if (Math.hypot(delta.yaw, delta.pitch) < MIN_ROTATION_DEG) return;
      previous = current;
      emitRotation(delta);
    }
    return gyroscope.watch(handleDirection, () => setStatus('unavailable'));
  }, [status, isForeground, gyroscope]);

  async function setEnabled(enabled: boolean) {
    if (!enabled) return setStatus('off');
    setStatus((await gyroscope.requestPermission()) === 'granted' ? 'on' : 'denied');
  }

  const error = status === 'unavailable' || status === 'denied' ? status : undefined;
  return { isEnabled: status === 'on', error, setEnabled };
}
