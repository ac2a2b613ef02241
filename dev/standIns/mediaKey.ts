/** Formats a random UUID as a key that matches the contract's pattern for `contentType`. */
export function formatMediaKey(uuid: string, contentType: string | undefined): string {
  return `${uuid.replaceAll('-', '')}.${contentType === 'video/mp4' ? 'mp4' : 'jpg'}`;
}
