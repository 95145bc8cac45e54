/** Routes of the absences area. */

import AbsenceEditorScreen from '../../screens/absences/AbsenceEditorScreen';
import AbsencesScreen from '../../screens/absences/AbsencesScreen';
import { RootStack } from '../RootStack';

export type AbsenceParamList = {
  Absences: undefined;
  AbsenceEditor: undefined;
};

export const ABSENCE_SCREENS = (
  <>
    <RootStack.Screen name="Absences" component={AbsencesScreen} />
    <RootStack.Screen name="AbsenceEditor" component={AbsenceEditorScreen} />
  </>
);
