/**
 * Turns a function of many items into a function of one. Items that arrive while a
 * batch is being written form the next, so batches grow with the load and cost no delay.
 */
export function gathered<Item>(
  write: (items: Item[]) => Promise<void>,
): (item: Item) => Promise<void> {
  let filling: {items: Item[]; written: Promise<void>} | undefined;
  let last: Promise<unknown> = Promise.resolve();

  return item => {
    if (!filling) {
      const items: Item[] = [];
      const written = last.then(() => {
        filling = undefined;
        return write(items);
      });
      filling = {items, written};
      last = Promise.allSettled([written]);
    }
    filling.items.push(item);
    return filling.written;
  };
}
