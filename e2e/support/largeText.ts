import { APP_URL } from './environment';

/** Context options that start the preview with the phone's text size at 200%. */
export const LARGE_TEXT_OPTIONS = {
  storageState: {
    cookies: [],
    origins: [{ origin: APP_URL, localStorage: [{ name: 'fontScale', value: '2' }] }],
  },
};
