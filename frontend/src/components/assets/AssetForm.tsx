/** The name, type and location of an asset, with Save and Archive. */
import { useSelector } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import * as v from 'valibot';

import type { Asset } from '../../api';
import { useDevice } from '../../context/DeviceContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSaveAsset } from '../../hooks/useAssets';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { showToast } from '../../utils/toast';
import {
  createNameSchema,
  createOptionalTextSchema,
  MAX_NAME_LENGTH,
} from '../../utils/validation';
import Button from '../common/Button';
import FormContent from '../common/FormContent';
import { createValidationOptions, useAppForm } from '../forms/useAppForm';
import { ASSET_TYPES } from './assetTypes';

interface AssetFormProps {
  asset?: Asset;
}

const TYPE_OPTIONS = Object.values(ASSET_TYPES);

const ASSET_SCHEMA = v.object({
  name: createNameSchema(),
  type: v.picklist(TYPE_OPTIONS.map(({ value }) => value)),
  location: createOptionalTextSchema(MAX_NAME_LENGTH),
});

export default function AssetForm({ asset }: AssetFormProps): ReactElement {
  const navigation = useAppNavigation();
  const { dialogs } = useDevice();
  const saveMutation = useSaveAsset(asset?.id);
  const form = useAppForm({
    defaultValues: {
      name: asset?.name ?? '',
      type: asset?.type ?? 'vehicle',
      location: asset?.location ?? '',
    },
    ...createValidationOptions(ASSET_SCHEMA),
    onSubmit: ({ value }) => saveMutation.mutate(value, { onSuccess: closeEditor }),
  });
  const { disableGuard } = useUnsavedChangesGuard(
    useSelector(form.store, (state) => !state.isDefaultValue),
  );

  function closeEditor(savedAsset: Asset): void {
    showToast('success', savedAsset.isArchived ? 'Asset archived' : 'Asset saved');
    disableGuard();
    if (asset) navigation.goBack();
    else navigation.replace('AssetDetail', { assetId: savedAsset.id });
  }

  async function toggleArchived({ name, isArchived }: Asset): Promise<void> {
    const isConfirmed =
      isArchived ||
      (await dialogs.confirm({
        title: `Archive "${name}"?`,
        message:
          'It can no longer be chosen for new tasks. Its history stays, and its repeating tasks go on until you stop them.',
        confirmLabel: 'Archive',
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    saveMutation.mutate(
      { ...form.state.values, isArchived: !isArchived },
      { onSuccess: closeEditor },
    );
  }

  return (
    <FormContent
      footer={
        <form.AppForm>
          <form.SaveFooter label="Save asset" mutation={saveMutation} />
        </form.AppForm>
      }
    >
      <form.AppField name="name">
        {(field) => <field.TextField label="Name" placeholder="For example, Van 3" />}
      </form.AppField>
      <form.AppField name="type">
        {(field) => <field.ChipGroup label="Type" options={TYPE_OPTIONS} />}
      </form.AppField>
      <form.AppField name="location">
        {(field) => <field.TextField label="Location" placeholder="For example, North yard" />}
      </form.AppField>
      {asset && (
        <Button
          variant={asset.isArchived ? 'secondary' : 'danger'}
          icon="archive-outline"
          label={asset.isArchived ? 'Restore asset' : 'Archive asset'}
          isDisabled={saveMutation.isPending}
          onPress={() => void toggleArchived(asset)}
        />
      )}
    </FormContent>
  );
}
