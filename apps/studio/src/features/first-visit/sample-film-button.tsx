import type { ImportedShots } from '@pegbar/model';
import { router } from 'expo-router';
import { useState } from 'react';
import { refreshResources } from '@/features/server-data/query-client';
import { useSession } from '@/features/sign-in/session';
import { Button } from '@/ui/button';
import { errorMessage } from '@/ui/error-message';
import { Clapperboard } from '@/ui/icons';
import { showToast } from '@/ui/toast';

export function SampleFilmButton() {
  const { api } = useSession();
  const [busy, setBusy] = useState(false);

  async function open() {
    setBusy(true);
    try {
      const { filmId } = await api.json<ImportedShots>('POST', '/films/sample');
      router.navigate(`/film/${filmId}`);
      void refreshResources();
    } catch (error) {
      showToast(errorMessage(error), { error: true });
    } finally {
      setBusy(false);
    }
  }

  return <Button label="Open the sample film" icon={Clapperboard} busy={busy} onPress={open} />;
}
