export function MyNeedsRow() {
  return null;
}
