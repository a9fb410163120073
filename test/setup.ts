jest.mock('@lodev09/react-native-true-sheet', () =>
  jest.requireActual<object>('@lodev09/react-native-true-sheet/mock'),
);
