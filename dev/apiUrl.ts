export const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${location.hostname}:8000`;
