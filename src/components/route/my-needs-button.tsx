export function MyNeedsButton() {
  return null;
}
