/** Says why Submit is disabled when the server has refused a photo or voice note. */

import type { ReactElement } from 'react';

import Banner from '../common/Banner';

export default function RefusedUploadBanner(): ReactElement {
  return <Banner tone="error" message="An upload failed. Retry or remove it, then submit." />;
}
