/** Which of a film's resources to fetch again. */
export type FilmPart = 'film' | 'shots' | 'team';
