export function NearestButton() {
  return null;
}
