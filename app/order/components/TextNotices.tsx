import type { OrderDetail } from '@/api/types';
import { Notice } from '@/components/Notice';
import { TextButton } from '@/components/TextButton';
import { useOpenLink } from '@/hooks/useOpenLink';
import { useAppStore } from '@/store/AppContext';

/** Says which parts of the official document the app's copy of the text lacks. */
export function TextNotices({ detail }: { detail: OrderDetail }) {
  const openLink = useOpenLink();
  const isOnline = useAppStore('environment', (state) => state.isOnline);
  const { pdfUrl } = detail;

  if (detail.paragraphs.length === 0) {
    return (
      <Notice
        icon="time-outline"
        title="The text isn’t available here yet."
        message="You can read it in the official document."
      />
    );
  }
  if (!detail.hasImages) return null;

  return (
    <Notice
      icon="images-outline"
      title="Some tables or annexes are images."
      message={pdfUrl ? 'They are in the PDF.' : 'They are only in the printed Federal Register.'}
    >
      {pdfUrl !== null && isOnline && <TextButton label="Open the PDF" onPress={() => openLink(pdfUrl)} />}
    </Notice>
  );
}
