export interface SettingDialogProps {
  onClose: () => void;
}
