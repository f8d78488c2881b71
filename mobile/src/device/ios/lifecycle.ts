import { AppState } from 'react-native';
import type { AppLifecycle } from '../types';

export const lifecycle: AppLifecycle = {
  subscribe(onChange) {
    const subscription = AppState.addEventListener('change', state => {
      // `inactive` is a system prompt or Control Centre over the app, which still receives fixes.
      if (state !== 'inactive') {
        onChange(state === 'active');
      }
    });
    return () => subscription.remove();
  },
};
