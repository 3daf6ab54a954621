import { useLocalSearchParams } from 'expo-router';
import { SignInScreen } from '@/features/sign-in/sign-in-screen';

export default function SignInRoute() {
  const { token, next } = useLocalSearchParams<{ token?: string; next?: string }>();
  return <SignInScreen token={token} next={next} />;
}
