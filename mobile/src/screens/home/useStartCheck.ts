import { useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useSnackbar } from '../../context/SnackbarContext';

type StartBlocker = 'offline' | 'denied' | 'approximate';

interface StartCheck {
  blocker: StartBlocker | null;
  clearBlocker(): void;
  /** Resolves to whether planning can start; otherwise sets `blocker`. */
  checkCanStart(): Promise<boolean>;
}

export function useStartCheck(): StartCheck {
  const { connectivity, location } = useServices();
  const showMessage = useSnackbar();
  const [blocker, setBlocker] = useState<StartBlocker | null>(null);

  useEffect(() => {
    if (blocker === 'offline') {
      return connectivity.subscribe(isOnline => isOnline && setBlocker(null));
    }
  }, [blocker, connectivity]);

  async function findBlocker(): Promise<StartBlocker | null> {
    if (!(await connectivity.isOnline())) {
      return 'offline';
    }
    // With approximate access, the request asks for Precise Location for this walk.
    const state = await location.permissionState();
    const canPrompt = state === 'undetermined' || state === 'approximate';
    const permission = canPrompt ? await location.requestPermission() : state;
    if (permission === 'granted') {
      return null;
    }
    return permission === 'approximate' ? 'approximate' : 'denied';
  }

  async function checkCanStart(): Promise<boolean> {
    try {
      const foundBlocker = await findBlocker();
      setBlocker(foundBlocker);
      return foundBlocker === null;
    } catch {
      showMessage('Longway could not check your location access. Try again.');
      return false;
    }
  }

  return { blocker, clearBlocker: () => setBlocker(null), checkCanStart };
}
