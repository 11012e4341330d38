import { StyleSheet, TextInput, useWindowDimensions } from 'react-native';
import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { RADIUS } from '@/theme/metrics';
import type { Theme } from '@/theme/theme';
import { useStyles, useTheme } from '@/theme/ThemeContext';
import { MAX_FONT_SCALE, TYPOGRAPHY } from '@/theme/typography';
import { MAX_NOTE_LENGTH } from '@/utils/note';

interface Props {
  text: string;
  onChangeText(text: string): void;
}

/** At this share of the window's height, the field and its counter end above the keyboard. */
const HEIGHT_FRACTION = 0.22;

const TOO_LONG_MESSAGE = 'This note is too long.';

export function NoteField({ text, onChangeText }: Props) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { height } = useWindowDimensions();
  const length = text.trim().length;
  const isTooLong = length > MAX_NOTE_LENGTH;
  useAnnouncement(isTooLong ? TOO_LONG_MESSAGE : undefined);

  return (
    <>
      {/* No `maxLength`: it would truncate pasted text silently. */}
      <TextInput
        autoFocus
        multiline
        aria-label="Note"
        placeholder="Why this order matters to you"
        placeholderTextColor={colors.mutedText}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        value={text}
        onChangeText={onChangeText}
        style={[styles.input, { height: height * HEIGHT_FRACTION }, isTooLong && styles.invalid]}
      />
      <Row isSpaceBetween canWrap>
        <AppText variant="caption" color={isTooLong ? 'accent' : 'mutedText'}>
          {isTooLong ? TOO_LONG_MESSAGE : 'Notes stay on this phone.'}
        </AppText>
        <AppText variant="smallLabel" color={isTooLong ? 'accent' : 'mutedText'}>
          {length} of {MAX_NOTE_LENGTH}
        </AppText>
      </Row>
    </>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    input: {
      ...TYPOGRAPHY.body,
      padding: 12,
      textAlignVertical: 'top',
      borderRadius: RADIUS.control,
      borderWidth: 1.5,
      borderColor: colors.brand,
      color: colors.text,
      backgroundColor: colors.surface,
    },
    invalid: { borderColor: colors.accent },
  });
