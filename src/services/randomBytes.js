const BUFFER_SIZE = 1024;

/**
 * Returns `readRandomBytes(byteCount)` over a Web Crypto style `getRandomValues`.
 * Bytes are fetched a buffer at a time, because one native call costs more than
 * a whole roll. No byte is returned twice.
 */
export const createRandomByteReader = (getRandomValues) => {
  const buffer = new Uint8Array(BUFFER_SIZE);
  let offset = BUFFER_SIZE;

  return (byteCount) => {
    const bytes = new Uint8Array(byteCount);
    for (let index = 0; index < byteCount; index += 1) {
      if (offset === BUFFER_SIZE) {
        getRandomValues(buffer);
        offset = 0;
      }
      bytes[index] = buffer[offset];
      offset += 1;
    }
    return bytes;
  };
};
