import { createContext, useContext, useEffect, useState } from 'react';
import { View } from 'react-native';
import { layout } from '../styles/layout';

const HasOpenModalContext = createContext(false);
const SetOpenModalCountContext = createContext(null);

/** Counts the open sheets and dialogs. */
export function ModalProvider({ children }) {
  const [openModalCount, setOpenModalCount] = useState(0);
  return (
    <SetOpenModalCountContext value={setOpenModalCount}>
      <HasOpenModalContext value={openModalCount > 0}>{children}</HasOpenModalContext>
    </SetOpenModalCountContext>
  );
}

/** Hides `children` from screen readers while a modal is open. TalkBack ignores `aria-modal`. */
export function ModalBackground({ children }) {
  return (
    // A view that is flattened only at times would move its native children to another parent.
    <View aria-hidden={useContext(HasOpenModalContext)} collapsable={false} style={layout.fill}>
      {children}
    </View>
  );
}

export function useModalRegistration(isOpen) {
  const setOpenModalCount = useContext(SetOpenModalCountContext);
  useEffect(() => {
    if (!isOpen) return undefined;
    setOpenModalCount((count) => count + 1);
    return () => setOpenModalCount((count) => count - 1);
  }, [isOpen, setOpenModalCount]);
}
