import { useLocalSearchParams } from 'expo-router';
import { ReelScreen } from '@/features/reel/reel-screen';

export default function ReelRoute() {
  const { id, shot } = useLocalSearchParams<{ id: string; shot?: string }>();
  return <ReelScreen key={id} filmId={id} firstShotId={shot} />;
}
