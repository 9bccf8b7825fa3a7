import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useState } from 'react';
import { useStore } from 'zustand';
import { IconButton } from '@/components/ui/button';
import { Section, Wrap } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Sheet } from '@/components/ui/sheet';
import { usePosition } from '@/store/use-position';
import { PLACES, simulation, type Whereabouts } from './simulated-position';
import { SensingControls } from './simulated-sensing';
import { WalkControls } from './simulated-walk';

const CHOICES: Record<string, Whereabouts> = { ...PLACES, 'Location denied': 'denied', 'The real device': 'device' };

export function SimulatorControl() {
  const [open, setOpen] = useState(false);
  const { at } = useStore(simulation);
  const resume = usePosition((state) => state.resume);
  const close = () => setOpen(false);

  function choose(whereabouts: Whereabouts) {
    simulation.setState({ at: whereabouts });
    void resume();
    close();
  }

  return (
    <>
      <IconButton
        kind="floating"
        size={44}
        icon={FlaskConical}
        label="Simulator"
        onPress={() => setOpen(true)}
        style={{ position: 'absolute', left: -10, top: '66%' }}
      />
      {open && (
        <Sheet title="Simulator" onClose={close}>
          <Section title="Position">
            <Wrap role="radiogroup">
              {Object.entries(CHOICES).map(([name, choice]) => (
                <Chip key={name} role="radio" label={name} checked={choice === at} onPress={() => choose(choice)} />
              ))}
            </Wrap>
          </Section>
          <WalkControls onStart={close} />
          <SensingControls />
        </Sheet>
      )}
    </>
  );
}
