import { type Context, createContext, useContext } from 'react';

/** A context without a default value, and a hook that throws when its provider is missing. */
export function createRequiredContext<Value>(name: string): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);
  function useRequiredContext(): Value {
    const value = useContext(context);
    if (value === null) {
      throw new Error(`${name} has no provider above this component.`);
    }
    return value;
  }
  return [context, useRequiredContext];
}
