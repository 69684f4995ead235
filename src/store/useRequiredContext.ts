import { useContext, type Context } from 'react';

/** Reads `context`, and throws when the component has no such provider above it. */
export const useRequiredContext = <Value>(
  context: Context<Value | null>,
  providerName: string,
): Value => {
  const value = useContext(context);
  if (value === null) {
    throw new Error(`The component must be rendered inside ${providerName}`);
  }
  return value;
};
