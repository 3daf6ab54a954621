import { provenEmail } from '@pegbar/model';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MailSetting } from '@/features/inbox/mail-setting';
import { DeviceStorage } from '@/features/offline/device-storage';
import { useSession } from '@/features/sign-in/session';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { LogOut, MonitorSmartphone, Pencil, Trash2 } from '@/ui/icons';
import { Page, usePageMargin } from '@/ui/page';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/tokens';
import { DeletionDialog } from './deletion-dialog';
import { signOutEverywhere } from './leave';
import { LeaveDialog } from './leave-dialog';
import { NameDialog } from './name-dialog';
import { useSignOut, WAITING_WORK } from './use-sign-out';

const EVERYWHERE = {
  action: 'Sign out everywhere',
  message:
    'Every device is signed out, this one too, and tokens that you made for scripts stop working. Each device keeps its unsent work.',
  ifWaiting: WAITING_WORK,
  leave: signOutEverywhere,
};

function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View role="group" aria-label={title} style={styles.section}>
      <Text strong role="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}

export function AccountScreen() {
  const session = useSession();
  const { user, address } = session;
  const [showing, setShowing] = useState<'name' | 'everywhere' | 'deletion'>();
  const close = () => setShowing(undefined);
  const { signOut, dialog } = useSignOut(session);

  return (
    <Page title="Account" onBack={() => router.dismissTo('/')}>
      <ScrollView contentContainerStyle={[styles.page, { paddingHorizontal: usePageMargin() }]}>
        <View style={styles.column}>
          <Section title="Profile">
            <View style={styles.row}>
              <Avatar userId={user.id} name={user.displayName} size={44} />
              <View style={styles.words}>
                <Text strong>{user.displayName}</Text>
                <Text secondary>{provenEmail(user.email) ?? 'No confirmed email address'}</Text>
              </View>
              <Button label="Change name" icon={Pencil} onPress={() => setShowing('name')} />
            </View>
          </Section>
          <Section title="Notifications">
            <MailSetting />
          </Section>
          <Section title="Storage on this device">
            <DeviceStorage />
          </Section>
          <Section title="Sign-in">
            <Text secondary>
              You are signed in to {address}. If you have lost a device, sign out everywhere.
            </Text>
            <View style={styles.row}>
              <Button label="Sign out" icon={LogOut} onPress={signOut} />
              <Button
                label="Sign out everywhere"
                icon={MonitorSmartphone}
                onPress={() => setShowing('everywhere')}
              />
            </View>
          </Section>
          <Section title="Leave for good">
            <Text secondary>
              If you are the last admin of a shared film, make another member an admin first.
            </Text>
            <View style={styles.row}>
              <Button label="Delete account" icon={Trash2} onPress={() => setShowing('deletion')} />
            </View>
          </Section>
        </View>
      </ScrollView>
      {showing === 'name' && <NameDialog onClose={close} />}
      {showing === 'everywhere' && <LeaveDialog {...EVERYWHERE} onClose={close} />}
      {showing === 'deletion' && <DeletionDialog onClose={close} />}
      {dialog}
    </Page>
  );
}

const styles = StyleSheet.create({
  page: { alignItems: 'center', paddingVertical: space.lg },
  column: { width: '100%', maxWidth: 560, gap: space.lg },
  section: { gap: space.md, padding: space.lg, borderRadius: radius.panel, backgroundColor: colors.bar },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
});
