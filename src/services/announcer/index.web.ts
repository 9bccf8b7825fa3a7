const LINGER_MS = 5000;

export function announce(message: string): void {
  // A new element each time, so that the same words are read again.
  const line = Object.assign(document.createElement('div'), { textContent: message });
  region.append(line);
  setTimeout(() => line.remove(), LINGER_MS);
}

// Screen readers follow only a region that was there before its text.
const region = Object.assign(document.createElement('div'), { role: 'log', className: 'visually-hidden' });
region.setAttribute('aria-live', 'polite');
document.body.append(region);
