import type { InboxSettings } from '@pegbar/model';
import { changeResource } from '@/features/server-data/change-resource';
import { useResource } from '@/features/server-data/resource';
import { ResourceView } from '@/features/server-data/resource-view';
import { useSession } from '@/features/sign-in/session';
import { SwitchRow } from '@/ui/switch-row';
import { Text } from '@/ui/text';

const PATH = '/me/inbox/settings';

export function MailSetting() {
  const { api } = useSession();
  const set = (email: boolean) => void changeResource(() => api.json('PUT', PATH, { email }));
  return (
    <>
      <Text secondary>
        What stays unread in your inbox for ten minutes comes to you in one email: assignments, reviews,
        retakes and mentions.
      </Text>
      <ResourceView resource={useResource<InboxSettings>(PATH)} loadingLabel="Loading your setting">
        {({ email }) => <SwitchRow label="Email me" value={email} onChange={set} />}
      </ResourceView>
    </>
  );
}
