/** Starts the browser's download of a same-origin URL, or of content held in memory. */
export function saveFile(fileName: string, source: Blob | string): void {
  const link = document.createElement('a');
  link.href = source instanceof Blob ? URL.createObjectURL(source) : source;
  link.download = fileName;
  link.click();
  if (source instanceof Blob) setTimeout(() => URL.revokeObjectURL(link.href));
}
