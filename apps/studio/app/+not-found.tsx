export { NotFoundScreen as default } from '@/features/app-frame/dead-end-screens';
