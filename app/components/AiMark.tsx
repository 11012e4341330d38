import { AppText } from './AppText';
import { Icon } from './Icon';

/** Precedes AI-written text. Must be nested in the text that it marks. */
export function AiMark() {
  return (
    <AppText variant="metadata" color="mutedText" style={INLINE_STYLE}>
      <Icon name="sparkles" size={12} isInline />
      {'\u00A0AI\u00A0\u00A0'}
    </AppText>
  );
}

/** iOS takes a paragraph's line height from its first character, so the mark inherits that of its text. */
const INLINE_STYLE = { lineHeight: undefined };
