import type { ReactElement } from 'react';
import { Dialog } from '../../components/Dialog';
import { formatQuantity } from '../../lib/format';
import { useWalkView } from './useWalkView';

function describeEnding(stepsToGoal: number, areStepsCatchingUp: boolean): string {
  if (stepsToGoal === 0) {
    return 'You’ve reached your goal, so this walk counts as completed.';
  }
  const lagNote = areStepsCatchingUp ? ' Apple Health is still catching up on your steps.' : '';
  return `You’re ${formatQuantity(stepsToGoal, 'step')} short of your goal.${lagNote} What you’ve walked stays in History.`;
}

interface EndWalkDialogProps {
  isVisible: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function EndWalkDialog(props: EndWalkDialogProps): ReactElement {
  const stepsToGoal = useWalkView(view => view.stepsToGoal);
  const areStepsCatchingUp = useWalkView(view => view.areStepsCatchingUp);
  return (
    <Dialog
      title="End this walk"
      message={describeEnding(stepsToGoal, areStepsCatchingUp)}
      confirmLabel="End it here"
      cancelLabel="Keep walking"
      isDestructive={stepsToGoal > 0}
      {...props}
    />
  );
}
