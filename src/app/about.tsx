export { AboutScreen as default } from '@/components/settings/about-screen';
export { CrashScreen as ErrorBoundary } from '@/components/shell/dead-ends';
