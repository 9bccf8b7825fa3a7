import { useEffect, useState } from 'react';
import { useLook } from '@/hooks/use-look';
import type { ColorName } from '@/lib/palette';
import { Slider } from './slider';

/** Longer than the tick of any player. */
const SETTLE_MS = 1500;

type Props = {
  label: string;
  value: number;
  min?: number;
  max: number;
  /** How far an arrow key or a screen reader's swipe moves it. */
  step: number;
  /** Makes a drag move in those steps too. */
  snap?: boolean;
  /** A value in words, such as "34 seconds of 1 minute". */
  spokenValue(value: number): string;
  /** The user has chosen a value: by letting go, by key or by screen reader. */
  onChange(value: number): void;
  /** Follows a drag, and gets undefined when it ends. */
  onPreview?(value: number | undefined): void;
  tone?: ColorName;
  disabled?: boolean;
};

/** A slider for touch, keyboard and screen readers. A value that moves by itself is drawn but not read out. */
export function SeekBar(props: Props) {
  const { label, min = 0, max, step, snap, spokenValue, onChange, onPreview, tone = 'accent', disabled } = props;
  const { palette } = useLook();
  // Rounded, so that 1.1 + 0.1 is 1.2.
  const inRange = (number: number) => Math.min(Math.max(Number(number.toFixed(3)), min), max);
  const value = inRange(props.value);
  const [dragged, setDragged] = useState<number>();
  const [settled, setSettled] = useState(value);

  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [value]);

  function drag(to: number | undefined) {
    const next = to === undefined ? to : inRange(to);
    setDragged(next);
    onPreview?.(next);
  }

  function choose(to: number) {
    setSettled(inRange(to));
    onChange(inRange(to));
    drag(undefined);
  }

  return (
    <Slider
      label={label}
      min={min}
      max={max}
      snap={snap ? step : 0}
      value={dragged ?? value}
      settled={settled}
      spokenValue={spokenValue}
      colors={{ fill: palette[tone], track: palette.outline }}
      disabled={Boolean(disabled) || max <= min}
      onDrag={drag}
      onChange={choose}
      onStep={(steps) => choose(value + steps * step)}
      onFocus={() => setSettled(value)}
    />
  );
}
