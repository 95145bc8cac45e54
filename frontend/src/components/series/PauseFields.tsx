/** The first and last day of a pause. The last day follows the first so as not to precede it. */

import { max } from 'date-fns/max';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';

import type { SeriesPauseInput } from '../../api';
import { formatIsoDate } from '../../utils/formatters';
import Column from '../common/Column';
import DateTimeField from '../common/DateTimeField';
import Row from '../common/Row';

interface PauseFieldsProps {
  value: SeriesPauseInput;
  onChange: (pause: SeriesPauseInput) => void;
}

export default function PauseFields({ value, onChange }: PauseFieldsProps): ReactElement {
  const today = new Date();
  const from = parseISO(value.from);
  const until = parseISO(value.until);

  function changeDates(newFrom: Date, newUntil: Date): void {
    onChange({ from: formatIsoDate(newFrom), until: formatIsoDate(max([newFrom, newUntil])) });
  }

  return (
    <Row gap="md" align="flex-start">
      <Column flex={1}>
        <DateTimeField
          mode="date"
          label="First paused day"
          value={from}
          minimumDate={today}
          onChange={(date) => changeDates(date, until)}
        />
      </Column>
      <Column flex={1}>
        <DateTimeField
          mode="date"
          label="Last paused day"
          value={until}
          minimumDate={max([from, today])}
          onChange={(date) => changeDates(from, date)}
        />
      </Column>
    </Row>
  );
}
