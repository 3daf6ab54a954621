import type { Person } from './client.ts';

export type FormFiles = Record<string, string | Uint8Array>;

function formWith(files: FormFiles): FormData {
  const form = new FormData();
  for (const [name, content] of Object.entries(files))
    form.append('file', new Blob([Buffer.from(content)]), name);
  return form;
}

export function sendFiles(
  { address }: { address: string },
  { token }: Pick<Person, 'token'>,
  path: string,
  files: FormFiles,
  init: { accept?: string; signal?: AbortSignal } = {},
): Promise<Response> {
  const headers = { authorization: `Bearer ${token}`, accept: init.accept ?? '*/*' };
  return fetch(address + path, {
    method: 'POST',
    headers,
    body: formWith(files),
    signal: init.signal ?? null,
  });
}
