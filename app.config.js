/** Adds the settings that come from the environment to app.json. */
module.exports = ({ config }) => {
  const apiKey = process.env.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY;
  if (!apiKey) return config;
  return {
    ...config,
    android: { ...config.android, config: { googleMaps: { apiKey } } },
  };
};
