import type { NetworkMonitor } from '@/services/services';

export class FakeNetworkMonitor implements NetworkMonitor {
  private listener?: (isOnline: boolean) => void;

  constructor(private isOnline: boolean) {}

  async checkIsOnline() {
    return this.isOnline;
  }

  onChange(listener: (isOnline: boolean) => void) {
    this.listener = listener;
    return () => (this.listener = undefined);
  }

  setIsOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.listener?.(isOnline);
  }
}
