import type { TimelineSurface } from '@pegbar/editor';
import { createContext, use } from 'react';

export const SurfaceContext = createContext<TimelineSurface | undefined>(undefined);

export function useSurface(): TimelineSurface {
  const surface = use(SurfaceContext);
  if (!surface) throw new Error('This belongs in the timeline.');
  return surface;
}
