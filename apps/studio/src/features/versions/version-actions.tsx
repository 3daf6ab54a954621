import type { VersionCommands } from '@pegbar/editor/versions';
import { nameSchema, type MemberFilm, type Version } from '@pegbar/model';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { useMayEdit } from '@/features/locks/use-may-edit';
import { changeResource } from '@/features/server-data/change-resource';
import { refreshResources } from '@/features/server-data/query-client';
import { useResource } from '@/features/server-data/resource';
import { Button } from '@/ui/button';
import { errorMessage } from '@/ui/error-message';
import { BookmarkPlus, GitCompareArrows } from '@/ui/icons';
import { PromptDialog } from '@/ui/prompt-dialog';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast';
import { colors, space } from '@/ui/tokens';
import { titleOf } from './version-words';

interface ActionProps {
  commands: VersionCommands;
  /** Without one, they act on the shot as it is now. */
  version: Version | undefined;
}

type Action = (commands: VersionCommands, version: Version) => Promise<void>;

/** It asks nothing first, since it loses nothing and can be undone. */
const restore: Action = async (commands, version) => {
  const takeBack = await commands.restore(version.id);
  if (!takeBack) return showToast(`The shot is already the same as “${titleOf(version)}”.`);
  const action = { label: 'Undo', onPress: () => void changeResource(takeBack) };
  showToast(`Restored “${titleOf(version)}”.`, { action });
};

const openAsNewShot: Action = async (commands, { id }) => {
  router.replace(`/shot/${(await commands.openAsNewShot(id)).id}`);
};

function NameDialog({ commands, version, onClose }: ActionProps & { onClose: () => void }) {
  const save = (name: string) => (version ? commands.rename(version.id, name) : commands.nameCurrent(name));
  const removeName = ({ id }: Version) => {
    onClose();
    void changeResource(() => commands.rename(id, null));
  };
  return (
    <PromptDialog
      title={version?.name ? 'Rename version' : 'Name this version'}
      label="Name"
      submitLabel="Save"
      initialText={version?.name ?? ''}
      schema={nameSchema}
      onSubmit={(name) => save(name).then(refreshResources)}
      onClose={onClose}
    >
      <Text size="small" secondary>
        A version with a name is kept for good. The others thin out with age.
      </Text>
      {version?.name && <Button label="Remove the name" onPress={() => removeName(version)} />}
    </PromptDialog>
  );
}

interface VersionActionsProps extends ActionProps {
  onCompare: () => void;
  /** Called once the panel has served its purpose. */
  onDone: () => void;
}

/** Keyed by its version. */
export function VersionActions({ commands, version, onCompare, onDone }: VersionActionsProps) {
  const { replica } = useEditor();
  const filmId = useStore(replica.state, ({ shot }) => shot.filmId);
  const isAdmin = useResource<MemberFilm>(`/films/${filmId}`).value?.role === 'admin';
  const canRestore = useMayEdit();
  const [isNaming, setNaming] = useState(false);
  const action = useMutation({
    mutationFn: ({ run, on }: { run: Action; on: Version }) => run(commands, on),
    onSuccess: onDone,
  });
  const running = (run: Action, on: Version) => {
    const busy = action.isPending && action.variables.run === run;
    return { busy, disabled: action.isPending && !busy, onPress: () => action.mutate({ run, on }) };
  };

  return (
    <View style={styles.actions}>
      {action.error && (
        <Text role="alert" size="small" color={colors.danger}>
          {errorMessage(action.error)}
        </Text>
      )}
      <View style={styles.buttons}>
        <Button label="Compare" icon={GitCompareArrows} onPress={onCompare} />
        {version ? (
          <Button label={version.name ? 'Rename' : 'Name'} onPress={() => setNaming(true)} />
        ) : (
          <Button
            label="Name this version"
            kind="primary"
            icon={BookmarkPlus}
            onPress={() => setNaming(true)}
          />
        )}
        {version && isAdmin && <Button label="Open as a new shot" {...running(openAsNewShot, version)} />}
        {version && canRestore && <Button label="Restore" kind="primary" {...running(restore, version)} />}
      </View>
      {isNaming && <NameDialog commands={commands} version={version} onClose={() => setNaming(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: space.sm, padding: space.md, borderTopWidth: 1, borderTopColor: colors.border },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.sm },
});
