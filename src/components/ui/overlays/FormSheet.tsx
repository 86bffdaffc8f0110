import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../Button';
import { DisabledReason } from '../DisabledReason';
import { IconButton } from '../IconButton';
import { Notice } from '../Notice';
import { Text } from '../Text';
import { useConfirm } from './ConfirmProvider';
import { discardConfirmation } from './discardConfirmation';

export interface FormSheetProps {
  title: string;
  /** What submitting will do. */
  message?: string;
  children: ReactNode;
  submitLabel: string;
  onSubmit: () => unknown;
  onClose: () => void;
  /** Focus a field here. On Android, `autoFocus` runs before the window can show a keyboard. */
  onShow?: () => void;
  /** Closing asks for confirmation while this is true. */
  isDirty: boolean;
  isSubmitting?: boolean;
  isDestructive?: boolean;
  /** A failed submission. Show it here: on Android the sheet covers the snackbar. */
  errorMessage?: string | null;
  /** Disables the submit button and says why. */
  disabledReason?: string | null;
}

function FormSheetContent(props: FormSheetProps): ReactElement {
  const { title, message, children, errorMessage, disabledReason } = props;
  return (
    <>
      <View className="flex-row items-center pl-4 pr-2 pt-3">
        <Text role="heading" variant="header" className="flex-1">
          {title}
        </Text>
        <IconButton icon="close" accessibilityLabel="Close" onPress={props.onClose} />
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-3 px-4 py-1"
      >
        {message ? <Text tone="muted">{message}</Text> : null}
        {children}
      </ScrollView>
      <View className="gap-2 px-4 py-3">
        {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
        <DisabledReason reason={disabledReason} />
        <Button
          label={props.submitLabel}
          variant={props.isDestructive ? 'danger' : 'primary'}
          loading={props.isSubmitting}
          disabled={Boolean(disabledReason)}
          onPress={props.onSubmit}
        />
      </View>
    </>
  );
}

/**
 * A short form that stays above the keyboard. It is open while it is mounted, so each opening starts
 * with new form state. A Modal, unlike a portal, keeps the screen's React contexts.
 */
export function FormSheet(props: FormSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const confirm = useConfirm();

  async function closeAfterConfirmation(): Promise<void> {
    if (props.isSubmitting) return;
    if (!props.isDirty || (await confirm(discardConfirmation))) props.onClose();
  }
  const requestClose = (): void => void closeAfterConfirmation();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={props.title}
      onShow={props.onShow}
      onRequestClose={requestClose}
    >
      <GestureHandlerRootView>
        <Portal.Host>
          <View className="flex-1 bg-scrim" style={{ paddingTop: insets.top }}>
            <KeyboardAvoidingView
              behavior="padding"
              keyboardVerticalOffset={-insets.bottom}
              style={styles.fill}
            >
              <Pressable
                accessible={false}
                tabIndex={-1}
                className="min-h-4 grow"
                onPress={requestClose}
              />
              <View
                className="shrink rounded-t-sheet bg-surface"
                style={{ paddingBottom: insets.bottom }}
              >
                <FormSheetContent {...props} onClose={requestClose} />
              </View>
            </KeyboardAvoidingView>
          </View>
        </Portal.Host>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
