type Write<Value> = (value: Value) => Promise<void>;

/**
 * Keeps a slow reply from overwriting a newer one. Call the result before sending a request, and write the reply with
 * the function it returns: that write is skipped once a write that was started later has been made.
 */
export function createOrderedWrites<Value>(write: Write<Value>): () => Write<Value> {
  let startedCount = 0;
  let writtenSequence = 0;
  return function startWrite() {
    const sequence = ++startedCount;
    return async (value) => {
      if (sequence < writtenSequence) return;
      writtenSequence = sequence;
      await write(value);
    };
  };
}
