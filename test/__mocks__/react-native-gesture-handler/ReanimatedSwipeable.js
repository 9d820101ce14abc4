// Metro bundles the source. Jest would load the CommonJS build, in which the worklets plugin does
// not recognize every gesture callback.
module.exports = require('react-native-gesture-handler/src/components/ReanimatedSwipeable');
