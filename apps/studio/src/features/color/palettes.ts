import type { FilmColor, PaletteColor } from '@pegbar/model';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { useResource } from '@/features/server-data/resource';

export function usePersonalPalette() {
  const path = '/palette-colors';
  return { path, ...useResource<PaletteColor[]>(path) };
}

export function useFilmPalette() {
  const path = useStore(useEditor().replica.state, ({ shot }) => `/films/${shot.filmId}/colors`);
  return { path, ...useResource<FilmColor[]>(path) };
}
