const libraryMock = require('@gorhom/bottom-sheet/mock');
const { useImperativeHandle, useState } = require('react');
const { Portal } = require('react-native-paper');

/** Unlike the library's mock, shows its children in a portal, and only while it is presented. */
function BottomSheetModal({ ref, children }) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => setIsPresented(false),
  }));
  return isPresented ? <Portal>{children}</Portal> : null;
}

module.exports = {
  ...libraryMock,
  __esModule: true,
  BottomSheetModal,
  BottomSheetModalProvider: Portal.Host,
};
