export { AppRoot as default, AppFault as ErrorBoundary } from '@/features/shell/app-root';
