import { useLocalSearchParams } from 'expo-router';
import { readArrival } from '@/features/sign-in/arrival';
import { SignInScreen } from '@/features/sign-in/sign-in-screen';

export default function SignInRoute() {
  const arrival = readArrival(useLocalSearchParams());
  return <SignInScreen key={JSON.stringify(arrival)} arrival={arrival} />;
}
