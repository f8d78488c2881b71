import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../context/ServicesContext';

/** Calls `onForeground` each time the app returns to the foreground. */
export function useForegroundListener(onForeground: () => void): void {
  const { lifecycle } = useServices();
  const handleChange = useEffectEvent((isForeground: boolean) => {
    if (isForeground) {
      onForeground();
    }
  });
  useEffect(() => lifecycle.subscribe(isForeground => handleChange(isForeground)), [lifecycle]);
}
