module.exports = function configureBabel(api) {
  return {
    // A test file renders the whole app; lazy imports load only the screens that it visits.
    presets: [['babel-preset-expo', api.env('test') ? { lazyImports: () => true } : {}]],
    // Keeps unused Paper components out of release bundles.
    plugins: api.env('production') ? ['react-native-paper/babel'] : [],
  };
};
