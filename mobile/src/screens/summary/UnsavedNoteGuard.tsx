import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';
import { Dialog } from '../../components/Dialog';
import type { NoteDraft } from './useNoteDraft';

/** Saves the draft before the screen closes, and asks before discarding one that failed to save. */
export function UnsavedNoteGuard({ draft }: { draft: NoteDraft }): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(draft.isDirty, async ({ data: { action } }) => {
    Keyboard.dismiss();
    if (await draft.save()) {
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
    }
  });

  return (
    <Dialog
      isVisible={blockedAction !== null}
      title="Leave without your note"
      message="The walk is stored, but your note could not be saved."
      confirmLabel="Discard note"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
