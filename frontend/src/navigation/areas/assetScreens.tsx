/** Routes of assets and the QR scanner. */
import AssetDetailScreen from '../../screens/assets/AssetDetailScreen';
import AssetEditorScreen from '../../screens/assets/AssetEditorScreen';
import AssetLabelsScreen from '../../screens/assets/AssetLabelsScreen';
import AssetsScreen from '../../screens/assets/AssetsScreen';
import ScannerScreen from '../../screens/assets/ScannerScreen';
import { RootStack } from '../RootStack';

export type AssetParamList = {
  Assets: undefined;
  AssetDetail: { assetId: string };
  AssetEditor: { assetId: string } | undefined;
  AssetLabels: undefined;
  Scanner: undefined;
};

export const ASSET_SCREENS = (
  <>
    <RootStack.Screen name="Assets" component={AssetsScreen} />
    <RootStack.Screen name="AssetDetail" component={AssetDetailScreen} />
    <RootStack.Screen name="AssetEditor" component={AssetEditorScreen} />
    <RootStack.Screen name="AssetLabels" component={AssetLabelsScreen} />
    <RootStack.Screen name="Scanner" component={ScannerScreen} />
  </>
);
