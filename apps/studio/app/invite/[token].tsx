import { useLocalSearchParams } from 'expo-router';
import { InviteScreen } from '@/features/team/invite-screen';

export default function InviteRoute() {
  return <InviteScreen token={useLocalSearchParams<{ token: string }>().token} />;
}
