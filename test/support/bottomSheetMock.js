const libraryMock = require('@gorhom/bottom-sheet/mock');
const { useImperativeHandle, useState } = require('react');

/** Unlike the library's mock, shows its children only while it is presented. */
function BottomSheetModal({ ref, children }) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => setIsPresented(false),
  }));
  return isPresented ? children : null;
}

module.exports = { ...libraryMock, __esModule: true, BottomSheetModal };
