import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useWalkSession } from '../../context/AppDataContext';
import type { Phase } from '../../lib/types';
import type { WalkView } from '../../session/types';

/** Subscribes to a part of the active walk; re-renders only when it changes, compared shallowly. */
export function useWalkView<Selection>(select: (view: WalkView) => Selection): Selection {
  return useStore(
    useWalkSession().store,
    useShallow(({ view }) => {
      if (view === null) {
        throw new Error('useWalkView requires a started or restored walk.');
      }
      return select(view);
    }),
  );
}

/** The map highlights the return leg from the moment of arrival. */
export function selectHighlightedPhase(view: WalkView): Phase {
  return view.status === 'arrived' ? 2 : view.phase;
}
