import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useContext, useEffect, useRef } from 'react';
import { BackHandler, Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_STYLE, RADIUS } from '@/theme/metrics';
import type { Theme } from '@/theme/theme';
import { useStyles } from '@/theme/ThemeContext';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { SheetHostContext } from './SheetHost';

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
  /** Stays visible below the content. A sheet with a footer has full height; one without fits its content. */
  footer?: ReactNode;
}

const TOP_MARGIN = 40;
const FULL_HEIGHT = ['100%'];

/** Visible for as long as it is mounted. Its content renders in a portal, outside the screen's navigator. */
export function Sheet({ title, onClose, children, footer }: Props) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const navigation = useNavigation();
  const setHasOpenSheet = useContext(SheetHostContext);
  const sheetRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    Keyboard.dismiss();
    sheetRef.current?.present();
    setHasOpenSheet(true);
    return () => setHasOpenSheet(false);
  }, [setHasOpenSheet]);

  useEffect(() => navigation.addListener('blur', () => onClose()), [navigation, onClose]);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  function handleDismiss() {
    // An unmounted sheet reports the end of its closing animation, possibly after another one has opened.
    if (sheetRef.current) onClose();
  }

  const bottomPadding = { paddingBottom: insets.bottom + 16 };
  const header = (
    <Row isSpaceBetween style={styles.header}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      <IconButton icon="close" color="text" accessibilityLabel="Close" onPress={onClose} />
    </Row>
  );

  return (
    <BottomSheetModal
      ref={sheetRef}
      // The defaults merge the whole sheet into one adjustable element, which hides its controls from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      style={{ marginLeft: insets.left, marginRight: insets.right }}
      topInset={insets.top + TOP_MARGIN}
      enableDynamicSizing={!footer}
      maxDynamicContentSize={height - insets.top - TOP_MARGIN}
      snapPoints={footer ? FULL_HEIGHT : undefined}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onDismiss={handleDismiss}
    >
      {footer ? (
        <View style={styles.fullHeight} onAccessibilityEscape={onClose}>
          {header}
          <BottomSheetScrollView>
            <View style={[styles.content, styles.contentAboveFooter]}>{children}</View>
          </BottomSheetScrollView>
          <View style={[styles.footer, bottomPadding]}>{footer}</View>
        </View>
      ) : (
        <BottomSheetScrollView>
          <View onAccessibilityEscape={onClose}>
            {header}
            <View style={[styles.content, bottomPadding]}>{children}</View>
          </View>
        </BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Dismiss sheet"
    />
  );
}

function Background() {
  return <View style={useStyles(createStyles).background} />;
}

function Handle() {
  return <View style={useStyles(createStyles).handle} />;
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    background: {
      position: 'absolute',
      inset: -1,
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      borderWidth: 1,
      borderColor: colors.divider,
      backgroundColor: colors.screen,
    },
    handle: {
      alignSelf: 'center',
      width: 36,
      height: 5,
      marginTop: 8,
      borderRadius: 3,
      backgroundColor: colors.track,
    },
    fullHeight: { flex: 1 },
    header: { ...COLUMN_STYLE, paddingRight: 4, paddingVertical: 2 },
    content: { ...COLUMN_STYLE, gap: 12 },
    contentAboveFooter: { paddingBottom: 20 },
    footer: { ...COLUMN_STYLE, paddingTop: 12, borderTopWidth: 1, borderTopColor: colors.divider },
  });
