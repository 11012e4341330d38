/** Returns each pair of `{ x, y, width, height }` rectangles that share an area. */
export function listOverlaps(rectangles) {
  return rectangles.flatMap((first, index) =>
    rectangles
      .slice(index + 1)
      .filter((second) => first.x < second.x + second.width && second.x < first.x + first.width)
      .filter((second) => first.y < second.y + second.height && second.y < first.y + first.height)
      .map((second) => [first, second]),
  );
}
