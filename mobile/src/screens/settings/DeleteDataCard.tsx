import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { Card } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { useAppData } from '../../context/AppDataContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { RowButton, SettingRow } from './SettingRow';

export function DeleteDataCard(): ReactElement {
  const { deleteAllData } = useAppData();
  const queryClient = useQueryClient();
  const showMessage = useSnackbar();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmDeletion(): Promise<void> {
    setIsConfirming(false);
    try {
      await deleteAllData();
    } catch {
      showMessage('Not everything could be deleted. Try again.');
    }
    queryClient.clear();
  }

  return (
    <Card>
      <RowButton aria-label="Delete all data" onPress={() => setIsConfirming(true)}>
        <SettingRow icon="trash-can-outline" label="Delete all data" isDestructive />
      </RowButton>
      <Dialog
        isVisible={isConfirming}
        title="Delete all data"
        message="Your walks, home point and settings will be erased from this phone for good. Your steps stay in Apple Health."
        confirmLabel="Delete everything"
        isDestructive
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </Card>
  );
}
