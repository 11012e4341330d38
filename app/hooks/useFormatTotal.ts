import { useAppStore } from '@/store/AppContext';
import { formatNumber } from '@/utils/formatCount';

/** Returns a formatter that marks a total as a lower bound ("100+") until the first sync is complete. */
export function useFormatTotal() {
  const isComplete = useAppStore('orders', (state) => state.completeness === 'complete');
  return (count: number) => formatNumber(count) + (isComplete ? '' : '+');
}
