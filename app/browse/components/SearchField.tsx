import { memo, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { useAppStore } from '@/store/AppContext';
import { MIN_TOUCH_SIZE, RADIUS } from '@/theme/metrics';
import type { Theme } from '@/theme/theme';
import { useStyles, useTheme } from '@/theme/ThemeContext';
import { MAX_FONT_SCALE, TYPOGRAPHY } from '@/theme/typography';

export const SearchField = memo(function SearchField() {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { query, setQuery } = useAppStore('filters', (state) => state);
  const { isLargeText } = useLayoutMetrics();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Row style={[styles.field, isFocused && styles.focused]}>
      <Icon name="search" />
      <TextInput
        role="searchbox"
        aria-label="Search orders"
        placeholder={isLargeText ? 'Search' : 'Search titles, summaries or numbers'}
        placeholderTextColor={colors.mutedText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        value={query}
        onChangeText={setQuery}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          size={19}
          color="mutedText"
          accessibilityLabel="Clear search"
          onPress={() => setQuery('')}
        />
      )}
    </Row>
  );
});

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    field: {
      paddingLeft: 12,
      borderRadius: RADIUS.control,
      borderWidth: 1,
      borderColor: colors.track,
      backgroundColor: colors.surface,
    },
    focused: { borderColor: colors.brand },
    input: {
      // The field's border shows the focus.
      outlineStyle: 'solid',
      outlineWidth: 0,
      flex: 1,
      minWidth: 0,
      minHeight: MIN_TOUCH_SIZE,
      fontSize: TYPOGRAPHY.body.fontSize,
      color: colors.text,
    },
  });
