import 'react-native-gesture-handler/jestSetup';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 30 }),
}));

// The real sheet needs layout and native node handles, so only the browser tests use it. The library's mock
// renders in place; the portal moves the content out of the screen, as the real sheet does.
jest.mock('@gorhom/bottom-sheet', () => {
  const { Portal, PortalProvider } = jest.requireActual('@gorhom/portal');
  return {
    ...jest.requireActual('@gorhom/bottom-sheet/mock'),
    BottomSheetModal: Portal,
    BottomSheetModalProvider: PortalProvider,
  };
});
