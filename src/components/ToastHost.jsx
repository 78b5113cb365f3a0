import {useFocusEffect} from '@react-navigation/native';
import {createContext, useCallback, useContext, useState} from 'react';

import Toast from './Toast';

const SetToastInsetContext = createContext(null);

/** Keeps toasts `bottomInset` above the window's edge while the screen is focused. */
export function useToastInset(bottomInset) {
  const setBottomInset = useContext(SetToastInsetContext);
  useFocusEffect(
    useCallback(() => {
      setBottomInset(bottomInset);
    }, [bottomInset, setBottomInset]),
  );
}

export default function ToastHost({hasOverlay, children}) {
  const [bottomInset, setBottomInset] = useState(0);
  return (
    <SetToastInsetContext value={setBottomInset}>
      {children}
      <Toast bottomInset={bottomInset} hasOverlay={hasOverlay} />
    </SetToastInsetContext>
  );
}
