import type { ReactNode } from 'react';

export function usePhotoCount(_ownerId: string): number {
  return 0;
}

export function RowThumb({ fallback }: { ownerId: string; fallback: ReactNode }) {
  return fallback;
}
