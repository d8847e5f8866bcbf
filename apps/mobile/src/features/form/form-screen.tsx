import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useFileUri, usePhone } from '../../session';
import { goBack } from '../../ui';
import type { FormHost } from './form-context';
import { StepForm } from './step-form';

const useShownUri: FormHost['useFileUri'] = (file) => {
  const uri = useFileUri(file);
  return uri.state === 'ready' ? uri.value : null;
};

export function FormScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <StepForm
      phone={usePhone()}
      jobId={id}
      useFileUri={useShownUri}
      onLeave={goBack}
      onSubmitted={() => router.dismissTo('/jobs?tab=submitted')}
    />
  );
}
