const COUNT_FORMAT = new Intl.NumberFormat("en-GB");

/** "1,284" */
export function formatCount(count: number): string {
  return COUNT_FORMAT.format(count);
}

/** "1 passenger" or "2,040 passengers" */
export function formatQuantity(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}
