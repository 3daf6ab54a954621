import { create } from 'zustand';

/** A shot that this device has just made or moved, until its list has scrolled to it. */
export const useShotToReveal = create<{ id: string | undefined }>(() => ({ id: undefined }));

export const revealShot = (id: string | undefined) => useShotToReveal.setState({ id });
