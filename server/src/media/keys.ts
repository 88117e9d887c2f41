export function thumbKeyOf(workspaceId: string, mediaId: string): string {
  return `${workspaceId}/${mediaId}.thumb.jpg`;
}
