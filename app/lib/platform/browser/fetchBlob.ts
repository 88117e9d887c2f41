export async function fetchBlob(url: string): Promise<Blob> {
  const response = await fetch(url);
  if (!response.ok) {
    throw new Error(`The media link answered ${response.status}.`);
  }
  return response.blob();
}
