const iosOnly = { platforms: { android: null } };
const androidOnly = { platforms: { ios: null } };

module.exports = {
  dependencies: {
    '@kingstinct/react-native-healthkit': iosOnly,
    '@react-native-healthkit/core': iosOnly,
    'react-native-nitro-modules': iosOnly,
    'react-native-health-connect': androidOnly,
    // On iOS, HealthKit itself wakes the app.
    'react-native-background-fetch': androidOnly,
  },
};
