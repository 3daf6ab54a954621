import { router } from 'expo-router';
import { audio } from '@/platform/audio/audio';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { Play } from '@/ui/icons';
import { useLayoutClass } from '@/ui/layout-class';

/** From the film's start, or from one of its shots. Call it in a press, which is when a browser lets sound start. */
export function playFilm(filmId: string, shotId?: string): void {
  audio.wake();
  router.push({ pathname: '/reel/[id]', params: { id: filmId, ...(shotId && { shot: shotId }) } });
}

export function PlayFilmButton({ filmId }: { filmId: string }) {
  const Control = useLayoutClass() === 'phone' ? IconButton : Button;
  return <Control label="Play film" icon={Play} onPress={() => playFilm(filmId)} />;
}
