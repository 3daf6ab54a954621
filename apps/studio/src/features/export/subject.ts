import type { FrameRange, Shot } from '@pegbar/model';
import { create } from 'zustand';
import { Share } from '@/ui/icons';
import type { MenuItem } from '@/ui/menu';

/** Where the editor stood when Export was chosen. */
interface EditorPlace {
  readonly frame: number;
  readonly range: FrameRange | undefined;
  readonly drawingId: string | undefined;
}

/** What the dialog offers to export. */
export type Subject = { readonly name: string; readonly filmId: string } & (
  | { readonly shot?: undefined; readonly place?: undefined }
  | { readonly shot: Pick<Shot, 'id' | 'frameCount'>; readonly place?: EditorPlace }
);

/** Kept above the menus, since a card can leave the screen and a turned phone makes its top bar anew. */
export const useSubject = create<{ subject?: Subject }>(() => ({}));

export const openExport = (subject: Subject) => useSubject.setState({ subject }, true);
export const closeExport = () => useSubject.setState({}, true);

export const exportItem = (onPress: () => void): MenuItem => ({ label: 'Export…', icon: Share, onPress });

export const exportShotItem = (shot: Shot) =>
  exportItem(() => openExport({ name: shot.name, filmId: shot.filmId, shot }));
