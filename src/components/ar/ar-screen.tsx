export function ArScreen() {
  return null;
}
