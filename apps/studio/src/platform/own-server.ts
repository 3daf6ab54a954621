/** The server that this copy of the app belongs to. A device has none: people type its address. */
export const ownServerAddress: string | undefined = undefined;
