import { useLocalSearchParams } from 'expo-router';
import { ShotScreen } from '@/features/editor/shot-screen';

export default function ShotRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ShotScreen key={id} shotId={id} />;
}
