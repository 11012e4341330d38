import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { SheetHost } from '@/components/SheetHost';
import { useAppStore } from '@/store/AppContext';
import type { Theme } from '@/theme/theme';
import { useStyles } from '@/theme/ThemeContext';
import { TabNavigator } from './TabNavigator';
import type { TabParamList } from './types';

export function AppNavigator() {
  const navigationTheme = useStyles(createNavigationTheme);
  const navigationRef = useNavigationContainerRef<TabParamList>();
  const [isReady, setIsReady] = useState(false);
  const documentNumber = useAppStore('alerts', (state) => state.openedDocumentNumber);
  const setOpenedDocumentNumber = useAppStore('alerts', (state) => state.setOpenedDocumentNumber);

  useEffect(() => {
    if (!isReady || documentNumber === null) return;
    navigationRef.navigate('HomeTab', { screen: 'OrderDetail', params: { documentNumber }, initial: false });
    setOpenedDocumentNumber(null);
  }, [documentNumber, isReady, navigationRef, setOpenedDocumentNumber]);

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme} onReady={() => setIsReady(true)}>
      <SheetHost>
        <TabNavigator />
      </SheetHost>
    </NavigationContainer>
  );
}

const createNavigationTheme = ({ name, colors }: Theme) => ({
  dark: name === 'dark',
  fonts: DefaultTheme.fonts,
  colors: {
    primary: colors.brand,
    background: colors.screen,
    card: colors.surface,
    text: colors.text,
    border: colors.divider,
    notification: colors.accent,
  },
});
