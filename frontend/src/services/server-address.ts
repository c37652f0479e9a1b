/** Set EXPO_PUBLIC_API_URL for a phone build. The default suits a simulator beside the demo. */
export const SERVER_URL: string = process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:3000';
