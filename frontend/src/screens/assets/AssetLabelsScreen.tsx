/** Chooses the assets whose QR labels go on one printable sheet. */
import { useState, type ReactElement } from 'react';

import { createAssetOption } from '../../components/assets/assetTypes';
import Banner from '../../components/common/Banner';
import Button from '../../components/common/Button';
import FormContent from '../../components/common/FormContent';
import MultiSelectField from '../../components/common/MultiSelectField';
import QueryBoundary from '../../components/common/QueryBoundary';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import { useAssets } from '../../hooks/useAssets';
import { useShareLabels } from '../../hooks/useShareLabels';
import { formatCount } from '../../utils/formatters';
import { MAX_LABEL_COUNT } from '../../utils/labelSheet';

export default function AssetLabelsScreen(): ReactElement {
  const assetsQuery = useAssets();
  const shareMutation = useShareLabels();
  const [assetIds, setAssetIds] = useState<string[]>([]);
  const isOverLimit = assetIds.length > MAX_LABEL_COUNT;

  return (
    <Screen>
      <ScreenHeader title="Print labels" />
      <QueryBoundary query={assetsQuery}>
        {(assets) => (
          <FormContent
            footer={
              <Button
                icon="print-outline"
                label={
                  assetIds.length > 0 ? `Print ${formatCount(assetIds.length, 'label')}` : 'Print'
                }
                isDisabled={assetIds.length === 0 || isOverLimit}
                isBusy={shareMutation.isPending}
                onPress={() =>
                  shareMutation.mutate(assets.filter(({ id }) => assetIds.includes(id)))
                }
              />
            }
          >
            <MultiSelectField
              label="Assets"
              placeholder="Choose assets"
              options={assets.map(createAssetOption)}
              value={assetIds}
              onChange={setAssetIds}
              error={isOverLimit ? `Choose up to ${MAX_LABEL_COUNT} assets at a time.` : undefined}
            />
            <Banner
              tone="info"
              message="You get a PDF with 12 labels on each A4 page. Cut along the lines and fix each label where people can scan it."
            />
          </FormContent>
        )}
      </QueryBoundary>
    </Screen>
  );
}
