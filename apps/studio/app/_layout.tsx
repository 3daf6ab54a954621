export { AppFrame as default } from '@/features/app-frame/app-frame';
