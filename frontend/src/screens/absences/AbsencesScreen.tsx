/** Who is away now or soon, and who covers for them. */

import type { ReactElement } from 'react';

import AbsenceCard from '../../components/absences/AbsenceCard';
import EmptyState from '../../components/common/EmptyState';
import FloatingButton from '../../components/common/FloatingButton';
import List from '../../components/common/List';
import OfflineBanner from '../../components/common/OfflineBanner';
import QueryBoundary from '../../components/common/QueryBoundary';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import { useAbsences } from '../../hooks/useAbsences';
import type { ScreenProps } from '../../navigation/types';

export default function AbsencesScreen({ navigation }: ScreenProps<'Absences'>): ReactElement {
  const absencesQuery = useAbsences();
  return (
    <Screen>
      <ScreenHeader title="Time away" subtitle="Who is away, and who covers" />
      <OfflineBanner />
      <QueryBoundary query={absencesQuery}>
        {(absences) => (
          <List
            data={absences}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <AbsenceCard key={item.id} absence={item} />}
            onRefresh={absencesQuery.refetch}
            hasFloatingButton
            ListEmptyComponent={
              <EmptyState
                icon="airplane-outline"
                title="Nobody is away"
                hint="Add your days off and choose who covers. Tasks due on those days go to them."
                action={{
                  label: 'Add days off',
                  onPress: () => navigation.navigate('AbsenceEditor'),
                }}
              />
            }
          />
        )}
      </QueryBoundary>
      <FloatingButton label="Add time away" onPress={() => navigation.navigate('AbsenceEditor')} />
    </Screen>
  );
}
