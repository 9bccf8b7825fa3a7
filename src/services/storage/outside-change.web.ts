export function onOutsideChange(listener: () => void): void {
  window.addEventListener('storage', listener);
}
