export function formatNumber(count: number): string {
  return count.toLocaleString('en-US');
}

export function getNounForm(count: number, noun: string): string {
  return count === 1 ? noun : `${noun}s`;
}

/** "1 order", "1,562 orders" */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${getNounForm(count, noun)}`;
}
