import { createStore, useStore } from 'zustand';
import { Section, Wrap } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import type { Services } from '@/services';
import type { PictureProps } from '@/services/camera/types';
import type { Permissioned } from '@/services/permission';
import { watchSimulatedPose } from './simulated-heading';
import { SimulatedPicture } from './simulated-picture';
import { simulateRecognition } from './simulated-speech';

const DEVICE_MODE = { device: 'The real device' };
const MODE_LABELS = {
  Compass: { good: 'Simulated', poor: 'Low accuracy', none: 'None', ...DEVICE_MODE },
  Camera: { simulated: 'Drawn picture', denied: 'Denied', none: 'None', ...DEVICE_MODE },
  Voice: { simulated: 'Says a name', noSpeech: 'Silence', network: 'No network', denied: 'Denied', ...DEVICE_MODE },
};
const SPEECH_ERRORS = { simulated: undefined, noSpeech: 'noSpeech', network: 'network', denied: 'notAllowed' } as const;

type Sensor = keyof typeof MODE_LABELS;
type Modes = { [S in Sensor]: keyof (typeof MODE_LABELS)[S] };

const modeStore = createStore<Modes>(() => ({ Compass: 'good', Camera: 'simulated', Voice: 'simulated' }));

function simulatePermission(sensor: Sensor, device: Permissioned): Permissioned {
  async function resolvePermission(queryDevice: Permissioned['checkPermission']) {
    const mode = modeStore.getState()[sensor];
    if (mode === 'device') return queryDevice();
    return mode === 'denied' ? 'blocked' : 'granted';
  }
  return {
    checkPermission: () => resolvePermission(device.checkPermission),
    requestPermission: () => resolvePermission(device.requestPermission),
  };
}

export function simulateSensing({ camera, orientation, speech }: Services): Partial<Services> {
  function Picture(props: PictureProps) {
    return useStore(modeStore).Camera === 'device' ? <camera.Picture {...props} /> : <SimulatedPicture />;
  }

  return {
    camera: {
      ...simulatePermission('Camera', camera),
      async isPresent() {
        const mode = modeStore.getState().Camera;
        return mode === 'device' ? camera.isPresent() : mode !== 'none';
      },
      Picture,
    },
    orientation: {
      ...simulatePermission('Compass', orientation),
      watch(onPose, onMissing) {
        if (modeStore.getState().Compass === 'device') return orientation.watch(onPose, onMissing);
        return watchSimulatedPose((pose) => {
          const mode = modeStore.getState().Compass;
          if (mode !== 'device') onPose({ ...pose, compass: mode });
        });
      },
    },
    speech: {
      ...simulatePermission('Voice', speech),
      startRecognition(options) {
        const mode = modeStore.getState().Voice;
        return mode === 'device' ? speech.startRecognition(options) : simulateRecognition(options, SPEECH_ERRORS[mode]);
      },
    },
  };
}

export function SensingControls() {
  const modes = useStore(modeStore);
  return (
    <>
      {(Object.keys(MODE_LABELS) as Sensor[]).map((sensor) => (
        <Section key={sensor} title={sensor}>
          <Wrap role="radiogroup" aria-label={sensor}>
            {Object.entries(MODE_LABELS[sensor]).map(([mode, label]) => (
              <Chip
                key={mode}
                role="radio"
                label={label}
                checked={modes[sensor] === mode}
                onPress={() => modeStore.setState({ [sensor]: mode })}
              />
            ))}
          </Wrap>
        </Section>
      ))}
      <Text variant="small" tone="muted">
        The app notices a change of permission or device when a tab is next opened.
      </Text>
    </>
  );
}
