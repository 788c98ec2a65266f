import RootLayout from '@/screens/RootLayout';

export { default as ErrorBoundary } from '@/screens/CrashScreen';

export default RootLayout;
