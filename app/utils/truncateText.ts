/** Cuts `text` after the last whole word within `maxLength` and appends an ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const spaceIndex = text.lastIndexOf(' ', maxLength);
  return `${text.slice(0, spaceIndex > 0 ? spaceIndex : maxLength)} …`;
}
