import { useDeferredValue, type ReactNode } from 'react';

/** Mounts `children` in a background render, so that they do not delay the first paint of their parent. */
export function AfterFirstPaint({ children }: { children: ReactNode }): ReactNode {
  const hasPainted = useDeferredValue(true, false);
  return hasPainted ? children : null;
}
