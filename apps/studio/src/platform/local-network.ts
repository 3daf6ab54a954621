import { PermissionsAndroid, Platform, type Permission } from 'react-native';

const ANDROID_17 = 37;
// React Native's list of permissions is older than this one.
const ACCESS_LOCAL_NETWORK = 'android.permission.ACCESS_LOCAL_NETWORK' as Permission;

/**
 * Without leave, Android lets a connection to the local network time out. iOS and browsers ask by themselves. The
 * system shows nothing once it has its answer, and a refusal shows as a server that cannot be reached.
 */
export async function askForLocalNetwork(): Promise<void> {
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_17)
    await PermissionsAndroid.request(ACCESS_LOCAL_NETWORK).catch(console.error);
}
