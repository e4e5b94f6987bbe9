import 'expo-router/testing-library';

// Importing expo-router's testing library replaces the Reanimated mock with one that lacks this hook.
Object.assign(jest.requireMock('react-native-reanimated'), { useReducedMotion: () => true });
