import type { PropsWithChildren, ReactNode } from 'react';

export function PhotoProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
