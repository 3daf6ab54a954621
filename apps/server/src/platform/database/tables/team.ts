import type { Film, Member } from '@pegbar/model';

export interface TeamTables {
  films: Film;
  members: Member;
}
