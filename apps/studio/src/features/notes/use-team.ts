export { useTeam } from '@/features/production/film-team';
