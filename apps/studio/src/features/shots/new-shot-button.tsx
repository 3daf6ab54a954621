import { nameSchema, type Shot } from '@pegbar/model';
import { useState } from 'react';
import { refreshResources } from '@/features/server-data/query-client';
import { useSession } from '@/features/sign-in/session';
import { Button } from '@/ui/button';
import { Plus } from '@/ui/icons';
import { PromptDialog } from '@/ui/prompt-dialog';
import { nextShotName } from './next-shot-name';
import { revealShot } from './shot-to-reveal';

export function NewShotButton({ filmId, shots }: { filmId: string; shots: readonly Shot[] }) {
  const { api } = useSession();
  const [asking, setAsking] = useState(false);

  async function create(name: string) {
    revealShot((await api.json<Shot>('POST', `/films/${filmId}/shots`, { name })).id);
    await refreshResources();
  }

  return (
    <>
      <Button label="New shot" kind="primary" icon={Plus} onPress={() => setAsking(true)} />
      {asking && (
        <PromptDialog
          title="New shot"
          label="Name"
          submitLabel="Create"
          initialText={nextShotName(shots.map((shot) => shot.name))}
          schema={nameSchema}
          onSubmit={create}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
