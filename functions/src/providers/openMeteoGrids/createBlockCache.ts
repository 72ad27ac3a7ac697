import type { BlockCache } from '@openmeteo/file-reader';

const BLOCK_SIZE_BYTES = 65_536;

/** A cache for one file. The reader's own LruBlockCache turns a failed request into an unhandled rejection. */
export function createBlockCache(): BlockCache {
  const blocks = new Map<bigint, Promise<Uint8Array>>();

  function getBlock(key: bigint, loadBlock: () => Promise<Uint8Array>): Promise<Uint8Array> {
    const block =
      blocks.get(key) ??
      loadBlock().catch((error: unknown) => {
        blocks.delete(key);
        throw error;
      });
    blocks.set(key, block);
    return block;
  }

  return {
    keyKind: 'bigint',
    blockSize: () => BLOCK_SIZE_BYTES,
    size: async () => undefined,
    get: getBlock,
    // A failed prefetch is ignored: the read that needs the block requests it again and reports the failure.
    async prefetch(key, loadBlock) {
      await Promise.allSettled([getBlock(key, loadBlock)]);
    },
    clear: () => blocks.clear(),
  };
}
