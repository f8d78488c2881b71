import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useRepositories } from '../../context/AppDataContext';
import { useServices } from '../../context/ServicesContext';
import type { Walk } from '../../lib/types';

export interface NoteDraft {
  text: string;
  /** `text` as it is stored: trimmed, and null when empty. */
  note: string | null;
  isDirty: boolean;
  hasSaveError: boolean;
  setText(text: string): void;
  /** Resolves to whether the note was stored. */
  save(): Promise<boolean>;
}

/** The note being typed. It is also saved on leaving the foreground, where iOS may end the app. */
export function useNoteDraft(walk: Walk): NoteDraft {
  const { walks } = useRepositories();
  const { lifecycle } = useServices();
  const queryClient = useQueryClient();
  const [text, setText] = useState(walk.note ?? '');
  const note = text.trim() || null;
  const isDirty = note !== walk.note;
  const { mutateAsync, isError } = useMutation({
    mutationFn: (savedNote: string | null) => walks.saveNote(walk.id, savedNote),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['walks'] }),
  });
  const save = () =>
    mutateAsync(note).then(
      () => true,
      () => false,
    );

  const saveInBackground = useEffectEvent((isForeground: boolean) => {
    if (!isForeground && isDirty) {
      save();
    }
  });
  useEffect(() => lifecycle.subscribe(isForeground => saveInBackground(isForeground)), [lifecycle]);

  return { text, note, isDirty, hasSaveError: isError && isDirty, setText, save };
}
