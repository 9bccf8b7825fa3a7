import { XStack, YStack } from '@tamagui/stacks';
import { useRef, useState } from 'react';
import { TARGET } from '@/tamagui.config';
import type { SliderProps } from './types';

const THUMB = 20;
const KEY_STEPS: Record<string, number> = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  PageUp: 3,
  PageDown: -3,
  End: Infinity,
  Home: -Infinity,
};
const UNSEEN = { position: 'absolute', inset: 0, width: '100%', height: '100%', margin: 0, opacity: 0 } as const;

/**
 * A real range input, which phones' screen readers can also work, lies unseen over the drawn bar. The bar can then
 * move on while the focused input holds still.
 */
export function Slider({ label, min, max, snap, value, settled, spokenValue, colors, disabled, ...on }: SliderProps) {
  const [focus, setFocus] = useState<'pointer' | 'keyboard'>();
  const [dragging, setDragging] = useState(false);
  const draggedTo = useRef<number>(undefined);
  const exposed = focus && !dragging ? settled : value;
  const share = max > min ? (value - min) / (max - min) : 0;

  function endDrag(keep: boolean) {
    if (keep && draggedTo.current !== undefined) on.onChange(draggedTo.current);
    else on.onDrag(undefined);
    draggedTo.current = undefined;
    setDragging(false);
  }

  return (
    <XStack height={TARGET} alignItems="center" opacity={disabled ? 0.45 : 1}>
      <YStack height={6} marginRight={-3} borderRadius="$pill" style={{ flexGrow: share, background: colors.fill }} />
      <YStack
        width={THUMB}
        height={THUMB}
        zIndex={1}
        borderRadius="$pill"
        style={{
          background: colors.fill,
          outline: focus === 'keyboard' ? `3px solid ${colors.fill}` : undefined,
          outlineOffset: 3,
        }}
      />
      <YStack
        height={4}
        marginLeft={-3}
        borderRadius="$pill"
        style={{ flexGrow: 1 - share, background: colors.track }}
      />
      <input
        type="range"
        aria-label={label}
        aria-valuenow={exposed}
        aria-valuetext={spokenValue(exposed)}
        min={min}
        max={max}
        step={snap || 'any'}
        value={exposed}
        disabled={disabled}
        onPointerDown={() => setDragging(true)}
        onPointerUp={() => endDrag(true)}
        // The finger was scrolling the page.
        onPointerCancel={() => endDrag(false)}
        onChange={({ target }) => {
          if (!dragging) return on.onChange(target.valueAsNumber);
          draggedTo.current = target.valueAsNumber;
          on.onDrag(target.valueAsNumber);
        }}
        onKeyDown={(event) => {
          const steps = KEY_STEPS[event.key];
          if (!steps || event.altKey || event.metaKey) return;
          event.preventDefault();
          on.onStep(steps);
        }}
        onFocus={({ target }) => {
          setFocus(target.matches(':focus-visible') ? 'keyboard' : 'pointer');
          on.onFocus();
        }}
        onBlur={() => setFocus(undefined)}
        style={{ ...UNSEEN, zIndex: 2, cursor: disabled ? 'default' : 'pointer', touchAction: 'pan-y' }}
      />
    </XStack>
  );
}
