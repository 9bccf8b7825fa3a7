export function WalkControls(_props: { onStart(): void }) {
  return null;
}
