import {StatusBadge} from '@/shared/ui';

export function SeatBadge({label}: {label: string}) {
  return <StatusBadge icon="truck" tone="accent" label={label} />;
}
