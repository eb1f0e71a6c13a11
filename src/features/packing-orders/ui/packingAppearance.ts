import type {PackingOrder} from '@/shared/api/types';

export const PACKING_STATUS_APPEARANCE = {
  assigned: {icon: 'clock-outline', tone: 'neutral'},
  receiving: {icon: 'package-down', tone: 'info'},
  received: {icon: 'package-variant', tone: 'info'},
  packing: {icon: 'play-circle', tone: 'info'},
  completed: {icon: 'check-circle', tone: 'success'},
  shortPacked: {icon: 'circle-half-full', tone: 'warning'},
} as const;

export function getDisplayedStatus(
  order: PackingOrder,
): keyof typeof PACKING_STATUS_APPEARANCE {
  return order.short_pack_reason === null ? order.status : 'shortPacked';
}
