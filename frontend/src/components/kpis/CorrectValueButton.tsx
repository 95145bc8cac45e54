/** Opens a sheet in which a manager replaces an approved KPI value and gives the reason. */

import { useState } from 'react';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import * as v from 'valibot';

import { useFormatters } from '../../hooks/useFormatters';
import { useCorrectKpiValue } from '../../hooks/useKpiResults';
import { showToast } from '../../utils/toast';
import { createRequiredTextSchema, REQUIRED_DECIMAL_SCHEMA } from '../../utils/validation';
import Button from '../common/Button';
import Sheet from '../common/Sheet';
import { createValidationOptions, useAppForm } from '../forms/useAppForm';

interface CorrectValueButtonProps {
  taskId: string;
  kpiName: string;
  value: number;
  unit: string | null | undefined;
  style?: StyleProp<ViewStyle>;
}

const CORRECTION_SCHEMA = v.object({
  value: REQUIRED_DECIMAL_SCHEMA,
  reason: createRequiredTextSchema('Say why the value is changing.'),
});

const EMPTY_CORRECTION: v.InferInput<typeof CORRECTION_SCHEMA> = { value: null, reason: '' };

export default function CorrectValueButton({
  taskId,
  kpiName,
  value,
  unit,
  style,
}: CorrectValueButtonProps): ReactElement {
  const { formatNumber } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const correctMutation = useCorrectKpiValue(taskId);
  const form = useAppForm({
    defaultValues: EMPTY_CORRECTION,
    ...createValidationOptions(CORRECTION_SCHEMA),
    onSubmit: (submission) =>
      correctMutation.mutate(v.parse(CORRECTION_SCHEMA, submission.value), {
        onSuccess: handleCorrected,
      }),
  });

  function handleCorrected(): void {
    showToast('success', 'Value corrected');
    setIsOpen(false);
    form.reset();
  }

  return (
    <>
      <Button
        variant="outline"
        size="small"
        label="Correct value"
        accessibilityLabel={`Correct value: ${kpiName}`}
        onPress={() => setIsOpen(true)}
        style={style}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Correct value"
        subtitle={`${kpiName} is now ${formatNumber(value, unit)}.`}
      >
        <form.AppField name="value">
          {(field) => <field.DecimalField label="New value" unit={unit} />}
        </form.AppField>
        <form.AppField name="reason">
          {(field) => (
            <field.TextField
              label="Reason"
              hint="The report's History keeps the original value and your reason."
              multiline
            />
          )}
        </form.AppField>
        <form.AppForm>
          <form.SaveFooter label="Save correction" mutation={correctMutation} />
        </form.AppForm>
      </Sheet>
    </>
  );
}
