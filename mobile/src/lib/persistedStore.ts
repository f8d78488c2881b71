import { createStore, type StoreApi } from 'zustand/vanilla';

export interface PersistedStore<Value> extends Pick<
  StoreApi<Value>,
  'getState' | 'getInitialState' | 'subscribe'
> {
  /** Applies `changes` at once and saves them. A failed save rolls back and rejects. */
  update(changes: Partial<Value>): Promise<void>;
  /** Replaces the value without saving it, after its storage was erased. */
  reset(value: Value): void;
}

export function createPersistedStore<Value extends object>(
  initialValue: Value,
  saveValue: (value: Value) => Promise<void>,
): PersistedStore<Value> {
  const { getState, getInitialState, setState, subscribe } = createStore(() => initialValue);
  let savedValue = initialValue;

  return {
    getState,
    getInitialState,
    subscribe,
    async update(changes) {
      const value = { ...getState(), ...changes };
      setState(value, true);
      try {
        await saveValue(value);
        savedValue = value;
      } catch (error) {
        setState(savedValue, true);
        throw error;
      }
    },
    reset(value) {
      savedValue = value;
      setState(value, true);
    },
  };
}
