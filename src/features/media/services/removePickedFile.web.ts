/** Releases the picker's object URL. The file stays on the user's disk. */
export function removePickedFile(uri: string): void {
  URL.revokeObjectURL(uri);
}
