jest.doMock('@react-native-async-storage/async-storage', () =>
	require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.doMock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'))
