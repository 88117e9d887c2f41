export function MediaPicker(_props: {
  selectedIds: string[];
  onDone: (mediaIds: string[]) => void;
  onClose: () => void;
}): null {
  return null;
}
