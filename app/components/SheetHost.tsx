import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

export const SheetHostContext = createContext<(hasOpenSheet: boolean) => void>(() => {});

/** Renders sheets above `children`, and hides `children` from screen readers while a sheet is open. */
export function SheetHost({ children }: { children: ReactNode }) {
  const [hasOpenSheet, setHasOpenSheet] = useState(false);

  return (
    <SheetHostContext value={setHasOpenSheet}>
      <BottomSheetModalProvider>
        <View collapsable={false} aria-hidden={hasOpenSheet} style={styles.content}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetHostContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
