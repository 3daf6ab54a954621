import type { ImportLoss } from '@pegbar/model';
import { create } from 'zustand';
import type { Progress } from './send-files';

export interface Choice {
  readonly label: string;
  readonly detail: string;
  readonly onPress: () => void;
}

type Step =
  | { readonly kind: 'asking'; readonly choices: readonly Choice[] }
  | { readonly kind: 'working'; readonly progress: Progress }
  | { readonly kind: 'failed'; readonly message: string; readonly retry: (() => void) | undefined }
  | { readonly kind: 'done'; readonly losses: readonly ImportLoss[] };

export type ImportStep = Step & {
  readonly title: string;
  /** Cancels what is under way, or goes on to what was imported. */
  readonly onClose?: (() => void) | undefined;
};

/** What the import dialog shows. It lies outside the panel or menu that began the import, since those close. */
export const useImportStep = create<{ step: ImportStep | undefined }>(() => ({ step: undefined }));

export const showImportStep = (step: ImportStep | undefined) => useImportStep.setState({ step });

/** A drop must not replace an import that is under way, nor a list of losses that nobody has read. */
export const isImportShowing = () => useImportStep.getState().step !== undefined;

export function closeImport(): void {
  const { step } = useImportStep.getState();
  showImportStep(undefined);
  step?.onClose?.();
}
