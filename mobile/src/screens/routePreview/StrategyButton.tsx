import { type ReactElement, useState } from 'react';
import { Dialog } from '../../components/Dialog';
import { IconButton } from '../../components/IconButton';
import { StrategyPicker } from '../../components/StrategyPicker';
import type { StrategyChoice } from '../../lib/types';

interface StrategyButtonProps {
  strategy: StrategyChoice;
  onRegenerate: (strategy: StrategyChoice) => void;
}

export function StrategyButton({ strategy, onRegenerate }: StrategyButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [selection, setSelection] = useState(strategy);
  return (
    <>
      <IconButton
        icon="tune-variant"
        accessibilityLabel="Change route style"
        isFloating
        onPress={() => {
          setSelection(strategy);
          setIsOpen(true);
        }}
      />
      <Dialog
        isVisible={isOpen}
        title="Route style"
        punctuation="."
        confirmLabel="Plan a new route"
        cancelLabel="Keep this one"
        onConfirm={() => {
          setIsOpen(false);
          onRegenerate(selection);
        }}
        onCancel={() => setIsOpen(false)}>
        <StrategyPicker isList value={selection} onChange={setSelection} />
      </Dialog>
    </>
  );
}
