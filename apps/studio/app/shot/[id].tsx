import { useLocalSearchParams } from 'expo-router';
import { ShotScreen } from '@/features/editor/shot-screen';

export default function ShotRoute() {
  const { id, watch } = useLocalSearchParams<{ id: string; watch?: string }>();
  return <ShotScreen key={id} shotId={id} watch={watch === '1'} />;
}
