export { RenderErrorScreen as ErrorBoundary } from '@/features/navigation/RenderErrorScreen';
export { RootLayout as default } from '@/features/navigation/RootLayout';
