import { useSnackbar } from '../context/SnackbarContext';

/** Returns a handler that opens the system screen for `source`'s permission. */
export function useOpenSettings(source: { openSettings(): Promise<void> }): () => void {
  const showMessage = useSnackbar();
  return () => {
    source
      .openSettings()
      .catch(() => showMessage('Settings did not open. Open it from your Home Screen.'));
  };
}
