/** Takes the place of Save when someone else has saved the document that is being edited. */

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import Banner from '../common/Banner';
import Button from '../common/Button';
import Row from '../common/Row';

interface VersionConflictFooterProps {
  onViewNewer: () => void;
  /** Makes the newer version the base of the edit, so that Save replaces it. */
  onKeepEdit: () => void;
}

export default function VersionConflictFooter({
  onViewNewer,
  onKeepEdit,
}: VersionConflictFooterProps): ReactElement {
  return (
    <>
      <Banner
        tone="warning"
        title="Someone saved a newer version"
        message="Your edit is still here, not saved. If you keep it and save, it replaces theirs."
      />
      <Row wrap>
        <Button variant="outline" label="See theirs" onPress={onViewNewer} style={styles.button} />
        <Button
          variant="secondary"
          label="Keep my edit"
          onPress={onKeepEdit}
          style={styles.button}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
