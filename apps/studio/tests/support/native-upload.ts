import { jest } from '@jest/globals';

/** Jest's global one is Node's. */
export const NativeFormData = jest.requireActual<{ default: unknown }>(
  'react-native/Libraries/Network/FormData',
).default;

/** The text of the device's files, by their addresses. */
export const deviceFiles = new Map<string, string>();

interface NativeForm {
  getParts(): { headers: Record<string, string>; string?: string; uri?: string }[];
}

/** Does with Node's network what the system does with the parts of React Native's forms. It tells no progress. */
export class NativeUpload {
  readonly upload = { addEventListener() {} };
  status = 0;
  responseText = '';

  readonly #headers: Record<string, string> = { 'content-type': 'multipart/form-data; boundary=b' };
  readonly #listeners = new Map<string, () => void>();
  #url = '';

  addEventListener(type: string, listener: () => void): void {
    this.#listeners.set(type, listener);
  }

  open(_method: string, url: string): void {
    this.#url = url;
  }

  setRequestHeader(name: string, value: string): void {
    this.#headers[name] = value;
  }

  async send(form: NativeForm): Promise<void> {
    const parts = form.getParts().map(({ headers, string, uri }) => {
      const head = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
      return `--b\r\n${head.join('')}\r\n${string ?? deviceFiles.get(uri!)}\r\n`;
    });
    const response = await fetch(this.#url, {
      method: 'POST',
      headers: this.#headers,
      body: `${parts.join('')}--b--\r\n`,
    });
    [this.status, this.responseText] = [response.status, await response.text()];
    this.#listeners.get('loadend')!();
  }
}
