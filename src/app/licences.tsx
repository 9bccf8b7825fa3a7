export { LicencesScreen as default } from '@/components/settings/licences-screen';
export { CrashScreen as ErrorBoundary } from '@/components/shell/dead-ends';
