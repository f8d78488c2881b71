import type { StatusMessageProps } from '../../components/StatusMessage';
import { formatCount, formatDistance, formatQuantity } from '../../lib/format';
import type { Settings, Units } from '../../lib/types';
import { MAX_REGENERATIONS } from '../../planning/regenerateLimit';
import { estimateSteps } from '../../planning/target';
import type { PlanIssue } from '../../planning/types';
import type { PlanProblem, StoredPlan } from './generatePlan';

export function describeProblem(problem: PlanProblem, units: Units): StatusMessageProps {
  switch (problem.kind) {
    case 'offline':
      return {
        icon: 'wifi-off',
        title: 'You’re offline',
        message: 'Needs a connection to plan a route.',
      };
    case 'timeout':
      return {
        icon: 'timer-sand',
        title: 'That took too long',
        message: 'The route planner didn’t answer in time. Check your signal and try again.',
      };
    case 'unreachable':
      return {
        icon: 'cloud-off-outline',
        title: 'No answer',
        message: 'Longway can’t reach the route planner. Check your connection and try again.',
      };
    case 'server-error':
      return {
        icon: 'cloud-alert-outline',
        title: 'The planner is down',
        message: 'The problem is on our side, not yours. Try again in a moment.',
      };
    case 'no-route':
      return {
        icon: 'routes',
        title: 'No route found',
        message: 'Longway found no way out and back from here. Try again, or move nearer a street.',
      };
    case 'start-not-covered':
      return {
        icon: 'map-marker-off-outline',
        title: 'Off the map',
        message:
          'You’re outside the area Longway has streets for. Plan again once you’re back in it.',
      };
    case 'home-not-covered':
      return {
        icon: 'map-marker-off-outline',
        title: 'Off the map',
        message:
          'Your home is outside the area Longway has streets for. Check that its pin is right.',
      };
    case 'far-from-home':
      return {
        icon: 'home-search-outline',
        title: 'Far from home',
        message: `Home is ${formatDistance(problem.distanceM, units)} away, more than your steps cover. You can walk a loop that ends where you are.`,
      };
    case 'limit':
      return {
        icon: 'timer-sand',
        title: `That’s ${MAX_REGENERATIONS} new routes this hour`,
        message: `Wait ${formatQuantity(problem.waitMinutes, 'minute')} for another.`,
      };
    case 'unexpected':
      return {
        icon: 'alert-outline',
        title: 'Planning stopped',
        message: `Try again, or restart Longway if it keeps happening. (${problem.cause.message})`,
      };
    case 'storage':
      return {
        icon: 'database-alert-outline',
        title: 'The route wasn’t saved',
        message: 'Check that your phone has free storage, then try again.',
      };
  }
}

/** What is off about a plan that was not accepted. */
export function describeIssues({ plan, walk }: StoredPlan, { strideM }: Settings): string {
  const stepGap = formatCount(Math.abs(estimateSteps(plan.distanceM, strideM) - walk.targetSteps));
  const sentences: Record<PlanIssue, string> = {
    'too-short': `It’s about ${stepGap} steps short of your goal.`,
    'too-long': `It’s about ${stepGap} steps more than you need.`,
    'high-overlap': `${Math.round(plan.overlapPct)}% of the way home repeats the way out.`,
  };
  return plan.issues.map(issue => sentences[issue]).join(' ');
}
