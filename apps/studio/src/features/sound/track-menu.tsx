import { SOUNDTRACK_ID, type Editor, type SoundTrack } from '@pegbar/editor';
import { LIMITS } from '@pegbar/model';
import { useEffect, useState } from 'react';
import { z } from 'zod';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import type { OpenPanelProps } from '@/features/editor/panel-button';
import { changeResource } from '@/features/server-data/change-resource';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import {
  ArrowLeftToLine,
  ArrowRightToLine,
  Crosshair,
  Hash,
  MoveHorizontal,
  Repeat,
  Replace,
  SlidersHorizontal,
  Trash2,
  Volume2,
  VolumeX,
} from '@/ui/icons';
import { Menu, type MenuItem } from '@/ui/menu';
import { PromptDialog } from '@/ui/prompt-dialog';
import { importSoundtrack } from './import-sound';
import { LevelPanel } from './level-panel';

type Page = 'menu' | 'level' | 'offset' | 'replace' | 'remove';
/** An item either acts, or leads to another page. */
type Choice = Omit<MenuItem, 'onPress'> & ({ readonly run: () => void } | { readonly page: Page });

function clipChoices({ sound }: Editor, track: SoundTrack): Choice[] {
  return [
    { label: 'Loop this sound', icon: Repeat, run: () => sound.loop(track) },
    { label: 'Move to playhead', icon: MoveHorizontal, run: () => sound.bringToPlayhead(track, 'whole') },
    {
      label: 'Trim start to playhead',
      icon: ArrowRightToLine,
      run: () => sound.bringToPlayhead(track, 'start'),
    },
    { label: 'Trim end to playhead', icon: ArrowLeftToLine, run: () => sound.bringToPlayhead(track, 'end') },
    { label: 'Delete', icon: Trash2, danger: true, run: () => sound.deleteClip(track.id) },
  ];
}

const ADMIN_CHOICES: readonly Choice[] = [
  { label: 'Replace soundtrack…', icon: Replace, page: 'replace' },
  { label: 'Remove soundtrack…', icon: Trash2, danger: true, page: 'remove' },
];

function startFrameSchema({ outFrame }: SoundTrack) {
  const range = `Use a whole number, up to ${outFrame}.`;
  return z
    .string()
    .trim()
    .regex(/^-?\d+$/, range)
    .transform(Number)
    .pipe(
      z
        .int(range)
        .min(1 - LIMITS.cutFrames, range)
        .max(outFrame, range),
    );
}

/** A track's menu, and the panel or dialog that it leads to. Open for as long as it is rendered. */
export function TrackMenu({ track, anchor, onClose }: OpenPanelProps & { track: SoundTrack }) {
  const editor = useEditor();
  const { sound } = editor;
  const film = useStore(sound.soundtrack.state);
  const [page, setPage] = useState<Page | 'chosen'>('menu');
  const isSoundtrack = track.id === SOUNDTRACK_ID;
  useEffect(() => {
    if (isSoundtrack) void sound.soundtrack.refresh();
  }, [isSoundtrack, sound]);
  // A menu closes before its item runs, and only then is it known whether a page follows.
  useEffect(() => {
    if (page === 'chosen') onClose();
  }, [page, onClose]);

  const soundtrackChoices: Choice[] = [
    {
      label: 'Line up with the film',
      icon: Crosshair,
      disabled: film?.placeFrames === track.offsetFrames,
      run: () => void sound.lineUp(),
    },
    { label: 'Start from frame…', icon: Hash, page: 'offset' },
    ...(film?.mayChange ? ADMIN_CHOICES : []),
  ];
  const choices: Choice[] = [
    {
      label: track.muted ? 'Unmute' : 'Mute',
      icon: track.muted ? Volume2 : VolumeX,
      run: () => sound.change(track, { muted: !track.muted }),
    },
    { label: 'Level…', icon: SlidersHorizontal, page: 'level' },
    ...(isSoundtrack ? soundtrackChoices : clipChoices(editor, track)),
  ];

  const pages = {
    chosen: null,
    menu: (
      <Menu
        label={track.name}
        caption={isSoundtrack ? `Soundtrack: ${track.name}` : track.name}
        anchor={anchor}
        items={choices.map((choice) => ({
          ...choice,
          onPress: 'run' in choice ? choice.run : () => setPage(choice.page),
        }))}
        onClose={() => setPage('chosen')}
      />
    ),
    level: <LevelPanel track={track} anchor={anchor} onClose={onClose} />,
    offset: (
      <PromptDialog
        title="Where this shot starts"
        label="Frame of the soundtrack"
        submitLabel="Set"
        initialText={String(track.offsetFrames + 1)}
        inputMode="numeric"
        schema={startFrameSchema(track)}
        onSubmit={(frame) => sound.change(track, { offsetFrames: frame - 1 })}
        onClose={onClose}
      />
    ),
    replace: (
      <ConfirmDialog
        title="Replace the soundtrack?"
        message="Every shot of the film will play the new one, from the frame that it starts at now. This cannot be undone."
        confirmLabel="Choose a file"
        onConfirm={() => void importSoundtrack(editor)}
        onClose={onClose}
      />
    ),
    remove: (
      <ConfirmDialog
        title="Remove the soundtrack?"
        message={`“${track.name}” will leave every shot of the film. This cannot be undone. To silence it in this shot only, mute it.`}
        confirmLabel="Remove"
        danger
        onConfirm={() => void changeResource(() => sound.soundtrack.change(null))}
        onClose={onClose}
      />
    ),
  };
  return pages[page];
}
