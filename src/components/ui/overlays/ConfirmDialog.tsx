import type { ReactElement } from 'react';
import { Modal, Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dialog } from 'react-native-paper';

import { radii } from '@/theme';

import { Button, ButtonGroup } from '../Button';
import { Text } from '../Text';
import { WindowOverlay } from './WindowOverlay';

const MAX_HEIGHT_RATIO = 0.8;

export interface ConfirmOptions {
  title: string;
  /** The consequence of confirming. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmDialogProps extends ConfirmOptions {
  onResult: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onResult,
}: ConfirmDialogProps): ReactElement {
  const cancelDialog = (): void => onResult(false);
  // In points: on iOS, Paper would resolve a percentage against the dialog's own height and clip it.
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  const dialog = (
    <Dialog visible onDismiss={cancelDialog} style={[styles.dialog, { maxHeight }]}>
      <View style={styles.body}>
        <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-2 p-5">
          <Text role="heading" variant="header">
            {title}
          </Text>
          <Text tone="muted" className="mb-3">
            {message}
          </Text>
          <ButtonGroup>
            <Button variant="secondary" label={cancelLabel} onPress={cancelDialog} />
            <Button
              variant={isDestructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={() => onResult(true)}
            />
          </ButtonGroup>
        </ScrollView>
      </View>
    </Dialog>
  );

  // iOS refuses to present a Modal from the root while another is presented. On Android only a
  // Modal is drawn above another Modal.
  if (Platform.OS === 'ios') return <WindowOverlay isModal>{dialog}</WindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={cancelDialog}
    >
      {dialog}
    </Modal>
  );
}

const styles = StyleSheet.create({
  dialog: { borderRadius: radii.sheet, marginHorizontal: 20 },
  body: { flexShrink: 1, marginTop: 0 },
});
