import type { WalkStatus } from '../lib/types';

export type StatusTrigger =
  | 'start'
  | 'reach-leg-end'
  | 'head-home'
  | 'end-with-goal-met'
  | 'end-with-goal-unmet'
  | 'expire'
  | 'meet-goal-late';

type Transitions = Partial<Record<StatusTrigger, WalkStatus>>;

const ENDING_TRANSITIONS: Transitions = {
  'end-with-goal-met': 'completed',
  'end-with-goal-unmet': 'abandoned',
  expire: 'abandoned',
};

const TRANSITIONS: Record<WalkStatus, Transitions> = {
  planned: { start: 'outbound' },
  outbound: { ...ENDING_TRANSITIONS, 'reach-leg-end': 'arrived' },
  arrived: { ...ENDING_TRANSITIONS, 'head-home': 'returning' },
  returning: { ...ENDING_TRANSITIONS, 'reach-leg-end': 'completed' },
  completed: {},
  abandoned: { 'meet-goal-late': 'completed' },
};

/** A trigger that does not apply to `status` leaves it unchanged. */
export function getNextStatus(status: WalkStatus, trigger: StatusTrigger): WalkStatus {
  return TRANSITIONS[status][trigger] ?? status;
}

export function isActiveStatus(status: WalkStatus): boolean {
  return status === 'outbound' || status === 'arrived' || status === 'returning';
}
