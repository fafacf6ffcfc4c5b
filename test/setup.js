jest.doMock('@react-native-async-storage/async-storage', () =>
	require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.doMock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'))
// Reanimated's own mock, which expo-router/testing-library installs, lacks useReducedMotion.
jest.doMock('react-native-reanimated/mock', () => ({
	...jest.requireActual('react-native-reanimated/mock'),
	useReducedMotion: () => false,
}))
// Jest raises this to 100, which slows the stack that React's development build captures per element.
Error.stackTraceLimit = 15
