import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  text: string;
  /** The choice that loses something. */
  confirm: string;
  cancel: string;
  onConfirm(): unknown;
  onClose(): void;
}

export const ConfirmSheet = ({
  title,
  text,
  confirm,
  cancel,
  onConfirm,
  onClose,
}: Props) => (
  <Sheet title={title} onClose={onClose}>
    <Text>{text}</Text>
    <Button testID="confirm-no" label={cancel} onPress={onClose} />
    <Button
      testID="confirm-yes"
      kind="danger"
      label={confirm}
      onPress={onConfirm}
    />
  </Sheet>
);
