export { SavedScreen as default } from '@/components/saved/saved-screen';
export { CrashScreen as ErrorBoundary } from '@/components/shell/dead-ends';
