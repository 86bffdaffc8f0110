import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useOfflineReason } from '@/api';
import type { ExportRecordType } from '@/api/generated';
import { HeaderButton } from '@/components/layout';
import { ActionSheet, Spinner, type SheetAction } from '@/components/ui';
import { usePermissions } from '@/features/auth';
import { useDisclosure } from '@/hooks';
import { joinMetadata } from '@/utils';

import { useExport } from '../hooks/useExport';
import type { PeriodSelection } from '../hooks/usePeriodSelection';

const EXPORT_OPTIONS: (Omit<SheetAction, 'onPress'> & { recordType: ExportRecordType })[] = [
  {
    recordType: 'orders',
    label: 'Orders',
    description: 'Totals, tax and payment status',
    icon: 'receipt-outline',
    tone: 'info',
  },
  {
    recordType: 'invoices',
    label: 'Invoices',
    description: 'Due dates and amounts outstanding',
    icon: 'reader-outline',
    tone: 'warning',
  },
  {
    recordType: 'payments',
    label: 'Payments',
    description: 'Money received and assigned',
    icon: 'wallet-outline',
    tone: 'success',
  },
];

/** A header button, for the roles that may export. */
export function ExportButton({ selection }: { selection: PeriodSelection }): ReactElement | null {
  const { canExport } = usePermissions();
  const sheet = useDisclosure();
  const { isExporting, exportRecords } = useExport(selection);
  const offlineReason = useOfflineReason('export');
  if (!canExport) return null;

  return (
    <>
      {isExporting ? (
        <View className="h-11 w-11 items-center justify-center">
          <Spinner accessibilityLabel="Exporting" />
        </View>
      ) : (
        <HeaderButton icon="share-outline" accessibilityLabel="Export CSV" onPress={sheet.open} />
      )}
      <ActionSheet
        title={joinMetadata('Export CSV', selection.label)}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        actions={EXPORT_OPTIONS.map(({ recordType, description, ...option }) => ({
          ...option,
          description: offlineReason ?? description,
          disabled: offlineReason !== undefined,
          onPress: () => exportRecords(recordType),
        }))}
      />
    </>
  );
}
