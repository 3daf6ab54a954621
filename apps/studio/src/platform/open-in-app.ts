/** Passes a link to the installed app. The installed app itself has no use for it. */
export const openInApp: ((link: string) => void) | undefined = undefined;
