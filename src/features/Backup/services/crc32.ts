const POLYNOMIAL = 0xedb88320;

const TABLE = Uint32Array.from({ length: 256 }, (_, byte) => {
  let remainder = byte;
  for (let bit = 0; bit < 8; bit += 1) {
    remainder = (remainder >>> 1) ^ (remainder & 1 ? POLYNOMIAL : 0);
  }
  return remainder;
});

/** Returns the CRC-32 (as in zip) of `asciiText` as eight hexadecimal digits. */
export const computeCrc32 = (asciiText: string): string => {
  let crc = 0xffffffff;
  for (let index = 0; index < asciiText.length; index += 1) {
    crc = TABLE[(crc ^ asciiText.charCodeAt(index)) & 0xff] ^ (crc >>> 8);
  }
  return (~crc >>> 0).toString(16).padStart(8, "0");
};
