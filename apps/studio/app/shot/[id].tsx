import { useLocalSearchParams } from 'expo-router';
import { ShotScreen } from '@/features/editor/shot-screen';

export default function ShotRoute() {
  const { id, watch, follow } = useLocalSearchParams<{ id: string; watch?: string; follow?: string }>();
  return <ShotScreen key={id} shotId={id} watch={watch === '1'} followId={follow} />;
}
