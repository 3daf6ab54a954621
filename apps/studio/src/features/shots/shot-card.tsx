import { durationLabel, nameSchema, type Shot } from '@pegbar/model';
import { router } from 'expo-router';
import { useState } from 'react';
import { refreshResources } from '@/features/server-data/query-client';
import { useSession } from '@/features/sign-in/session';
import { Card } from '@/ui/card';
import { Pencil } from '@/ui/icons';
import { PromptDialog } from '@/ui/prompt-dialog';
import { timeAgo } from '@/ui/wording';
import { ShotPicture } from './shot-picture';

export function ShotCard({ shot, canManage }: { shot: Shot; canManage: boolean }) {
  const { api } = useSession();
  const [renaming, setRenaming] = useState(false);

  async function rename(name: string) {
    await api.json('PATCH', `/shots/${shot.id}`, { name });
    await refreshResources();
  }

  return (
    <>
      <Card
        title={shot.name}
        detail={`Changed ${timeAgo(shot.updatedAt)}`}
        picture={<ShotPicture shotId={shot.id} revision={shot.revision} />}
        badge={durationLabel(shot.frameCount, shot.fps)}
        onOpen={() => router.navigate(`/shot/${shot.id}`)}
        menu={canManage ? [{ label: 'Rename', icon: Pencil, onPress: () => setRenaming(true) }] : undefined}
      />
      {renaming && (
        <PromptDialog
          title="Rename shot"
          label="Name"
          submitLabel="Rename"
          initialText={shot.name}
          schema={nameSchema}
          onSubmit={rename}
          onClose={() => setRenaming(false)}
        />
      )}
    </>
  );
}
