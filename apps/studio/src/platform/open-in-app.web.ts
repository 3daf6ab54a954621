export const openInApp: ((link: string) => void) | undefined = (link) => location.assign(link);
