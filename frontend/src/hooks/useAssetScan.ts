/** Resolves scanned QR codes to assets, from the cache first. */
import { useRef, useState } from 'react';

import type { Asset } from '../api';
import { useDevice } from '../context/DeviceContext';
import { useAllAssets } from './useAssets';

/** `unverified`: the code is not in the cache, and the refetch failed. */
export type ScanStatus = 'scanning' | 'searching' | 'unknown' | 'unverified';

interface AssetScan {
  status: ScanStatus;
  handleCodeScanned: (code: string) => void;
  resetScan: () => void;
}

export function useAssetScan(onAssetFound: (asset: Asset) => void): AssetScan {
  const { haptics } = useDevice();
  const { data: cachedAssets, refetch } = useAllAssets();
  const [status, setStatus] = useState<ScanStatus>('scanning');
  // Refs, because the camera reports codes faster than React renders.
  const handledCodesRef = useRef(new Set<string>());
  const isAssetFoundRef = useRef(false);

  async function resolveCode(code: string): Promise<void> {
    const hasCode = ({ qrCode }: Asset): boolean => qrCode === code;
    let asset = cachedAssets?.find(hasCode);
    if (!asset) {
      setStatus('searching');
      const { data: assets, isError } = await refetch();
      asset = assets?.find(hasCode);
      if (!asset) setStatus(isError ? 'unverified' : 'unknown');
    }
    if (!asset || isAssetFoundRef.current) return;
    isAssetFoundRef.current = true;
    haptics.trigger('success');
    onAssetFound(asset);
  }

  return {
    status,
    handleCodeScanned: (code) => {
      if (handledCodesRef.current.has(code)) return;
      handledCodesRef.current.add(code);
      void resolveCode(code);
    },
    resetScan: () => {
      handledCodesRef.current.clear();
      setStatus('scanning');
    },
  };
}
