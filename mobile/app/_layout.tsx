export { RootLayout as default } from '@/components/shell/RootLayout';
export { CrashScreen as ErrorBoundary } from '@/screens/CrashScreen';
