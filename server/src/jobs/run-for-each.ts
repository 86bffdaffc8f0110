/**
 * Calls `work` for one item after another. One store's failure must not keep a job from the other
 * stores, so the first error is thrown only after the last item.
 */
export async function runForEach<Item>(
  items: Item[],
  work: (item: Item) => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];
  for (const item of items) await work(item).catch((error: unknown) => errors.push(error));
  if (errors.length > 0) throw errors[0];
}
