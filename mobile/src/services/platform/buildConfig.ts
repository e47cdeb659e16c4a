export interface BuildConfig {
  apiUrl: string;
  appVersion: string;
  /** Named in the Impressum and the privacy notice. */
  operator: { name: string; address: string; email: string };
}
