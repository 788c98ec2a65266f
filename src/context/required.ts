import { createContext, use, type Context } from 'react';

/** A context with no default, and a hook that fails loudly outside its provider. */
export function createRequiredContext<Value>(
  name: string
): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);

  function useValue(): Value {
    const value = use(context);
    if (value === null)
      throw new Error(`There is no ${name} above this component`);
    return value;
  }
  return [context, useValue];
}
