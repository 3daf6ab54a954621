/** Lets the app launch with no network. A device's app is installed, so there is nothing to do. */
export function prepareOfflineLaunch(_onNewerBuild: (reload: () => void) => void): () => void {
  return () => undefined;
}
