import { PortalProvider } from '@gorhom/portal';
import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { SheetHostContext } from './SheetHostContext';

interface Props {
  children: ReactNode;
}

/** Renders sheets above `children`, and hides `children` from screen readers while one is open. */
export function SheetHost({ children }: Props): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);

  const registerOpenSheet = useCallback(() => {
    setOpenSheetCount(count => count + 1);
    return () => setOpenSheetCount(count => count - 1);
  }, []);

  return (
    <SheetHostContext value={registerOpenSheet}>
      <PortalProvider>
        <View
          aria-hidden={openSheetCount > 0}
          collapsable={false}
          style={styles.content}
        >
          {children}
        </View>
      </PortalProvider>
    </SheetHostContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
