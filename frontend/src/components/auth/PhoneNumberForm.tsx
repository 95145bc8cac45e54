/** Asks for a country and phone number, and sends a code to it. */
import { useMemo, type ReactElement } from 'react';
import * as v from 'valibot';

import type { SentCode } from '../../api';
import { useDevice } from '../../context/DeviceContext';
import { useSendPhoneCode } from '../../hooks/useSignIn';
import { getFieldErrorMessage } from '../../services/errorMessages';
import { PHONE_SCHEMA } from '../../utils/accountValidation';
import ErrorBanner from '../common/ErrorBanner';
import { createValidationOptions, useAppForm } from '../forms/useAppForm';
import { DEFAULT_REGION, listCountryOptions } from './countryOptions';
import { PHONE_INPUT_PROPS } from './inputProps';

interface PhoneNumberFormProps {
  onCodeSent: (sentCode: SentCode) => void;
}

const SCHEMA = v.object({ region: v.string(), phone: PHONE_SCHEMA });

export default function PhoneNumberForm({ onCodeSent }: PhoneNumberFormProps): ReactElement {
  const deviceRegion = useDevice().getLocale().regionCode ?? DEFAULT_REGION;
  const countryOptions = useMemo(() => listCountryOptions(deviceRegion), [deviceRegion]);
  const sendMutation = useSendPhoneCode();
  const form = useAppForm({
    defaultValues: { region: deviceRegion, phone: '' },
    ...createValidationOptions(SCHEMA),
    onSubmit: ({ value }) =>
      sendMutation.mutate(value, { onSuccess: (sentCode) => onCodeSent(sentCode) }),
  });
  const phoneError = getFieldErrorMessage(sendMutation.error, 'phone');

  return (
    <>
      <form.AppField name="region">
        {(field) => (
          <field.SelectField label="Country" icon="globe-outline" options={countryOptions} />
        )}
      </form.AppField>
      <form.AppField name="phone">
        {(field) => (
          <field.TextField {...PHONE_INPUT_PROPS} label="Phone number" error={phoneError} />
        )}
      </form.AppField>
      {phoneError ? null : <ErrorBanner error={sendMutation.error} />}
      <form.AppForm>
        <form.SubmitButton label="Send code" isBusy={sendMutation.isPending} />
      </form.AppForm>
    </>
  );
}
