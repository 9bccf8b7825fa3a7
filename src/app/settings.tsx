export { SettingsScreen as default } from '@/components/settings/settings-screen';
export { CrashScreen as ErrorBoundary } from '@/components/shell/dead-ends';
