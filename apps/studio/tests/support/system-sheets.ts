import { jest } from '@jest/globals';

/** What the system shows on top of the app. A test says how each one answers. */
export const sheets = {
  pickImage: jest.fn<() => Promise<unknown>>(),
  pickDocument: jest.fn<() => Promise<unknown>>(),
  share: jest.fn<(uri: string) => Promise<void>>(),
};
