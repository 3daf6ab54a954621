export { FilmsScreen as default } from '@/features/films/films-screen';
