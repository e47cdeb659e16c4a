export { createDevicePlatformServices as createBrowserPlatformServices } from '@/services/platform/platformServices';
