import { useLocalSearchParams } from 'expo-router';
import { FilmScreen } from '@/features/films/film-screen';

export default function FilmRoute() {
  return <FilmScreen filmId={useLocalSearchParams<{ id: string }>().id} />;
}
