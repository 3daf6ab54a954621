import { nameSchema, type Shot } from '@pegbar/model';
import { useState } from 'react';
import { refreshResources } from '@/features/server-data/query-client';
import { useSession } from '@/features/sign-in/session';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { Plus } from '@/ui/icons';
import { useLayoutClass } from '@/ui/layout-class';
import { PromptDialog } from '@/ui/prompt-dialog';
import { colors } from '@/ui/tokens';
import { nextShotName } from './next-shot-name';
import { revealShot } from './shot-to-reveal';

interface NewShotButtonProps {
  filmId: string;
  shots: readonly Shot[];
  onAdded: () => void;
}

export function NewShotButton({ filmId, shots, onAdded }: NewShotButtonProps) {
  const { api } = useSession();
  const [asking, setAsking] = useState(false);
  const button = { label: 'New shot', icon: Plus, onPress: () => setAsking(true) };
  // Once it has been used, the film's title needs the room more.
  const isCompact = useLayoutClass() === 'phone' && shots.length > 0;

  async function create(name: string) {
    revealShot((await api.json<Shot>('POST', `/films/${filmId}/shots`, { name })).id);
    onAdded();
    await refreshResources();
  }

  return (
    <>
      {isCompact ? (
        <IconButton {...button} tint={colors.onAccent} style={{ backgroundColor: colors.accent }} />
      ) : (
        <Button {...button} kind="primary" />
      )}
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
