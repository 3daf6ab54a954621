import { useLocalSearchParams } from 'expo-router';
import { placeInAddress } from '@/features/editor/shot-address';
import { ShotScreen } from '@/features/editor/shot-screen';

type Params = { id: string } & Partial<Record<'watch' | 'follow' | 'frame' | 'note', string>>;

export default function ShotRoute() {
  const { id, watch, follow, ...rest } = useLocalSearchParams<Params>();
  const place = placeInAddress(rest);
  const isVisit = watch === '1' || place.frame !== undefined || place.noteId !== undefined;
  return <ShotScreen key={id} shotId={id} watch={isVisit} followId={follow} {...place} />;
}
