import type { ReactNode } from 'react';

export function SetupGate({ children }: { children: ReactNode }) {
  return children;
}
