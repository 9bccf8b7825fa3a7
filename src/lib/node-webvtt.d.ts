// The package names a types file that it does not ship.
declare module 'node-webvtt' {
  type VttCue = { identifier: string; start: number; end: number; text: string; styles: string };

  export function parse(input: string, options: { meta: boolean }): { cues: VttCue[] };
  export function compile(input: { valid: true; cues: VttCue[] }): string;
}
