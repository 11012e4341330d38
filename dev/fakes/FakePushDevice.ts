import type { BreakingEvent, PushDevice, PushPermission } from '@/services/pushService';

/** Returns a chosen permission and a fixed token, and emits scripted events. */
export class FakePushDevice implements PushDevice {
  token = 'fa4e'.repeat(16);
  private tokenHandler?: () => void;
  private breakingHandler?: (event: BreakingEvent) => void;

  /** `launchEvent` is the alert whose tap started the app. */
  constructor(
    public permission: PushPermission,
    private readonly launchEvent?: BreakingEvent,
  ) {}

  getPermission = async () => this.permission;
  requestPermission = async () => this.permission;
  getToken = async () => this.token;

  onTokenChange = (handler: () => void) => {
    this.tokenHandler = handler;
    return () => (this.tokenHandler = undefined);
  };

  onBreaking = (handler: (event: BreakingEvent) => void) => {
    this.breakingHandler = handler;
    if (this.launchEvent) handler(this.launchEvent);
    return () => (this.breakingHandler = undefined);
  };

  rotateToken(token: string): void {
    this.token = token;
    this.tokenHandler?.();
  }

  emitBreaking(event: BreakingEvent): void {
    this.breakingHandler?.(event);
  }
}
