/** What `SeekBar` needs from each platform's own slider. */
export type SliderProps = {
  label: string;
  min: number;
  max: number;
  /** What a drag snaps to, or 0. */
  snap: number;
  /** Where the thumb is drawn. */
  value: number;
  /** The value without its ticking, for whenever a screen reader would read out every change. */
  settled: number;
  spokenValue(value: number): string;
  colors: { fill: string; track: string };
  disabled: boolean;
  onDrag(value: number | undefined): void;
  onChange(value: number): void;
  /** Moves by so many steps from the value as it is now. */
  onStep(steps: number): void;
  onFocus(): void;
};
