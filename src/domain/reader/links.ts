/** Other schemes can start apps or read files, which a document must not do. */
export function isSafeLink(url: string): boolean {
  return /^(?:https?:\/\/|mailto:)/i.test(url);
}
