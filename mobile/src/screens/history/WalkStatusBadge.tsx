import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import type { WalkStatus } from '../../lib/types';

export function formatEndedStatus(status: WalkStatus): string {
  return status === 'completed' ? 'Completed' : 'Abandoned';
}

export function WalkStatusBadge({ status }: { status: WalkStatus }): ReactElement {
  return (
    <Badge
      label={formatEndedStatus(status)}
      tone={status === 'completed' ? 'positive' : 'neutral'}
    />
  );
}
