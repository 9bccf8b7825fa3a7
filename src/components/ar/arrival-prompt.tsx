export function ArrivalPrompt() {
  return null;
}
