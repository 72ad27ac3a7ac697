import { z } from 'zod';

/** The sort values of a page's last item. Opaque to the client. */
export type PageCursor = (string | number)[];

export interface Page<Item> {
  items: Item[];
  /** Null on the last page. */
  nextCursor: PageCursor | null;
}

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>) {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.array(z.union([z.string(), z.number()])).nullable(),
  });
}
