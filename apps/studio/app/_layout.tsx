export { AppFrame as default } from '@/features/app-frame/app-frame';
export { CrashScreen as ErrorBoundary } from '@/features/app-frame/dead-end-screens';
