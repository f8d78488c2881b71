import type { ReactElement } from 'react';
import type { Phase } from '../../lib/types';
import { PHASE_STYLES } from '../../theme/phases';
import { Badge } from '../Badge';

export function PhaseBadge({ phase }: { phase: Phase }): ReactElement {
  const { name, tone } = PHASE_STYLES[phase];
  return <Badge label={`${phase} ${name}`} tone={tone} />;
}
