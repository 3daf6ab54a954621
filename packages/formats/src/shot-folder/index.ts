export * from './read-shot-folder.ts';
export { FILM_FILE, SHOT_FILE, type FilmFacts } from './schema.ts';
export * from './write-shot-folder.ts';
