import type { Facility } from '@/lib/catalogue';

export function FacilityCard(_props: { facility: Facility; onClose(): void }) {
  return null;
}
