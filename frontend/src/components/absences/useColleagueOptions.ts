/** Picker options for the members who can take over a member's work, marking those who are away. */

import { useAbsences } from '../../hooks/useAbsences';
import { useMembers } from '../../hooks/useMembers';
import { formatAbsenceDates, hasOverlap } from '../../utils/absences';
import type { DateRange } from '../../utils/absences';
import type { SelectOption } from '../common/selectOption';
import { createMemberOption } from '../tasks/taskOptions';

export function useColleagueOptions(memberId: string, dates: DateRange): SelectOption[] {
  const { data: members = [] } = useMembers();
  const { data: absences = [] } = useAbsences();
  const absencesByMemberId = new Map(
    absences
      .filter((absence) => hasOverlap(absence, dates))
      .map((absence) => [absence.memberId, absence]),
  );
  return members
    .filter(({ id }) => id !== memberId)
    .map((member) => {
      const option = createMemberOption(member);
      const absence = absencesByMemberId.get(member.id);
      return absence ? { ...option, description: `Away: ${formatAbsenceDates(absence)}` } : option;
    });
}
