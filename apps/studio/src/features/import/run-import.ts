import { LIMITS, mostBytesToImport, type ImportLoss } from '@pegbar/model';
import { UnreachableError, type ServerApi } from '@pegbar/sync';
import { mayPass } from '@/features/server-data/resource';
import { chooseFiles } from '@/platform/choose-files';
import type { ChosenFile } from '@/platform/chosen-file';
import { errorMessage } from '@/ui/error-message';
import { showToast } from '@/ui/toast';
import { describeFiles } from './file-kinds';
import { showImportStep, type Choice } from './import-state';
import { sendFiles, type Progress } from './send-files';

interface Outcome {
  /** Such as "Added 3 shots". */
  readonly summary: string;
  /** Runs once the losses have been seen. */
  readonly next?: () => void;
}

interface Destination<Result> {
  readonly path: string;
  readonly mostFileBytes?: number;
  /** Gives nothing if it has already said why it could not use the result. */
  use(result: Result): Promise<Outcome | undefined>;
}

const sizeLabel = (bytes: number) => (bytes >= 2 ** 30 ? `${bytes / 2 ** 30} GB` : `${bytes / 2 ** 20} MB`);

function requireWithinLimits(files: readonly ChosenFile[], mostFileBytes: number): void {
  for (const { name, sizeBytes } of files) {
    const mostBytes = mostBytesToImport(name, mostFileBytes);
    if (sizeBytes > mostBytes)
      throw new Error(`Such a file is at most ${sizeLabel(mostBytes)}, and “${name}” is larger.`);
  }
  if (files.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0) > LIMITS.unpackedBytes) {
    throw new Error(`Import at most ${sizeLabel(LIMITS.unpackedBytes)} at once.`);
  }
}

function failureMessage(error: unknown): string {
  const isOffline = error instanceof UnreachableError && !error.timedOut;
  return isOffline
    ? 'The server reads imports, and it cannot be reached. Check your connection and try again.'
    : errorMessage(error);
}

/** Sends files, and shows each step in the import dialog. */
export async function runImport<Result extends { losses: readonly ImportLoss[] }>(
  api: ServerApi,
  files: readonly ChosenFile[],
  destination: Destination<Result>,
): Promise<void> {
  const what = describeFiles(files);
  const cancellation = new AbortController();
  const { signal } = cancellation;
  function onProgress(progress: Progress): void {
    if (!signal.aborted)
      showImportStep({
        kind: 'working',
        title: `Importing ${what}`,
        progress,
        onClose: () => cancellation.abort(),
      });
  }
  try {
    requireWithinLimits(files, destination.mostFileBytes ?? LIMITS.importedFileBytes);
    const result = await sendFiles<Result>(api, destination.path, files, { signal, onProgress });
    const outcome = await destination.use(result);
    if (outcome && result.losses.length > 0) {
      return showImportStep({
        kind: 'done',
        title: outcome.summary,
        losses: result.losses,
        onClose: outcome.next,
      });
    }
    showImportStep(undefined);
    if (outcome) showToast(`${outcome.summary}.`);
    outcome?.next?.();
  } catch (error) {
    if (signal.aborted) return;
    const retry = mayPass(error) ? () => void runImport(api, files, destination) : undefined;
    showImportStep({
      kind: 'failed',
      title: `Could not import ${what}`,
      message: failureMessage(error),
      retry,
    });
  }
}

export function askHowToImport(files: readonly ChosenFile[], choices: readonly Choice[]): void {
  showImportStep({ kind: 'asking', title: `Import ${describeFiles(files)}`, choices });
}

/** Opens the system's picker. */
export function chooseAndImport(start: (files: ChosenFile[]) => void): void {
  chooseFiles().then(
    (files) => files.length > 0 && start(files),
    () =>
      showToast('The file could not be opened. If it is in the cloud, check your connection.', {
        error: true,
      }),
  );
}
