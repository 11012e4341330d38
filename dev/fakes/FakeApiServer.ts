import type { Order, OrderDetail, OrderPage, PushRegistration } from '@/api/types';
import { compareNewestFirst } from '@/utils/orderSorting';

export const FAKE_TOPICS = [
  { id: 'trade', label: 'Trade', icon: 'boat-outline' },
  { id: 'labor', label: 'Labor', icon: 'hammer-outline' },
  { id: 'health', label: 'Health', icon: 'medkit-outline' },
  { id: 'energy', label: 'Energy', icon: 'flash-outline' },
  { id: 'technology', label: 'Technology', icon: 'hardware-chip-outline' },
  { id: 'government', label: 'Government', icon: 'business-outline' },
];

const FAKE_GROUPS = [
  { id: 'federal-employees', label: 'Federal employees' },
  { id: 'veterans', label: 'Veterans' },
];

/** The server's API in memory, with paging and `since`. */
export class FakeApiServer {
  datasetId = 'fake-dataset';
  pageSize = 100;
  readonly registrations = new Map<string, PushRegistration>();
  private readonly orders = new Map<string, OrderDetail>();
  private lastUpdatedAt = new Date(0).toISOString();

  constructor(orders: OrderDetail[]) {
    this.storeOrders(orders);
  }

  /** Adds or replaces orders, with a new `updatedAt`. */
  storeOrders(orders: OrderDetail[]): void {
    this.lastUpdatedAt = new Date(Date.parse(this.lastUpdatedAt) + 1).toISOString();
    for (const order of orders)
      this.orders.set(order.documentNumber, { ...order, updatedAt: this.lastUpdatedAt });
  }

  handleRequest = async (request: Request): Promise<Response> => {
    const { pathname, searchParams } = new URL(request.url);
    const lastSegment = pathname.slice(pathname.lastIndexOf('/') + 1);

    if (request.method === 'GET') {
      const body = pathname === '/orders' ? this.buildPage(searchParams) : this.orders.get(lastSegment);
      return new Response(JSON.stringify(body ?? {}), { status: body ? 200 : 404 });
    }

    if (request.method === 'POST') {
      const registration = (await request.json()) as PushRegistration;
      this.registrations.set(registration.installId, registration);
    } else {
      this.registrations.delete(lastSegment);
    }
    return new Response(null, { status: 204 });
  };

  private buildPage(query: URLSearchParams): OrderPage {
    const since = query.get('since') ?? '';
    const startIndex = Number(query.get('cursor'));
    const endIndex = startIndex + this.pageSize;
    const changedOrders = [...this.orders.values()]
      .filter((order) => order.updatedAt > since)
      .sort(compareNewestFirst);

    return {
      orders: changedOrders.slice(startIndex, endIndex).map(toListOrder),
      topics: FAKE_TOPICS,
      affectedGroups: FAKE_GROUPS,
      nextCursor: endIndex < changedOrders.length ? String(endIndex) : null,
      nextSince: this.lastUpdatedAt,
      datasetId: this.datasetId,
    };
  }
}

export function toListOrder({
  paragraphs,
  hasImages,
  summarySentences,
  provisions,
  ...order
}: OrderDetail): Order {
  return order;
}
