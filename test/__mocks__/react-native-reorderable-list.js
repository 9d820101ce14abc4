const { FlatList } = require('react-native');

// The library needs hooks that Reanimated's mock lacks. Tests fire `reorder` on a row instead.
module.exports = {
  __esModule: true,
  default: FlatList,
  reorderItems: jest.requireActual('react-native-reorderable-list').reorderItems,
  useIsActive: () => false,
  useReorderableDrag: () => jest.fn(),
};
