import Config from 'react-native-config';

interface BuildConfiguration {
  apiUrl: string;
  mapboxAccessToken: string | null;
}

/** Reads the values that were compiled in from .env. */
export function readBuildConfiguration(): BuildConfiguration {
  const apiUrl = Config.API_URL?.trim().replace(/\/+$/, '') ?? '';
  if (!/^https?:\/\/\S+$/.test(apiUrl)) {
    throw new Error(
      `API_URL must be an http(s) URL, received "${apiUrl}". Copy .env.example to .env and rebuild.`,
    );
  }
  return {
    apiUrl,
    mapboxAccessToken: Config.MAPBOX_ACCESS_TOKEN?.trim() || null,
  };
}
