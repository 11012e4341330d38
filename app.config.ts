import type { ConfigContext } from 'expo/config';

/** Adds the operator's settings to app.json. The dev entry point has its own configuration. */
export default function createConfig({ config }: ConfigContext): ConfigContext['config'] {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  // Release builds block plain HTTP.
  if (!/^https:\/\/\S+$/.test(apiUrl)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be the HTTPS address of the Hereby server, such as https://api.example.org; received "${apiUrl}". ` +
        'To run with sample data, use "npm run dev".',
    );
  }
  return { ...config, android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_FILE } };
}
