import { useServices } from '@/services/context';

export function usePictureUri(path: string): string | undefined {
  return useServices().api.publicUrl(path);
}
