import type { ReactNode } from 'react';

export function LearnProvider({ children }: { children: ReactNode }): ReactNode {
  return children;
}
