import type { ShareText } from './types';

export const shareText: ShareText = async (text) => {
  try {
    await navigator.share({ text });
    return 'offered';
  } catch (error) {
    if ((error as Error).name === 'AbortError') return 'offered';
    await navigator.clipboard.writeText(text);
    return 'copied';
  }
};
