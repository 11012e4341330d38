import type { Order, Topic } from '@/api/types';

export interface TopicCount {
  topic: Topic;
  count: number;
}

/** Busiest first, without empty topics. An order counts in each of its topics. */
export function countByTopic(orders: Order[], topics: Topic[]): TopicCount[] {
  const counts = new Map<string, number>();
  for (const order of orders) {
    for (const topicId of order.summary.topics) counts.set(topicId, (counts.get(topicId) ?? 0) + 1);
  }

  return topics
    .map((topic) => ({ topic, count: counts.get(topic.id) ?? 0 }))
    .filter(({ count }) => count > 0)
    .sort((left, right) => right.count - left.count);
}
