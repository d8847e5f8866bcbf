import { type FormPlace, hasLostFiles, nextStepToCorrect, openingPlace, submitJob } from '@field-service/client';
import { checkForm } from '@field-service/domain';
import { useIsFocused } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { useFormats } from '../../locales/formats';
import { Button, IconButton, layout, Screen } from '../../ui';
import { SaveFailure, UnsavedGuard } from '../capture/save-failure';
import { useForm, useFormState } from './form-context';
import { ReviewPage } from './review-page';
import { StepList, StepProgress, useSteps } from './step-list';
import { StepPage } from './step-page';

/** Review comes after every step that a template can have. */
const REVIEW: FormPlace = { stepIndex: Number.MAX_SAFE_INTEGER };

/** A job that can be changed, one step to a page. */
export function FormPages({
  onLeave,
  onSubmit,
}: {
  onLeave(): void;
  onSubmit(submitting: Promise<void>): Promise<void>;
}): ReactNode {
  const { t } = useTranslation('form');
  const word = useFormats().words;
  const { phone, jobId, draft } = useForm();
  const steps = useSteps();
  const outletName = useFormState(({ view }) => view?.outlet.name);
  const isComplete = useFormState(({ view, form }) => !!view && checkForm(form).length === 0 && !hasLostFiles(view));
  const failureText = useFormState(({ failure }) => failure?.message);
  const [place, setPlace] = useState<FormPlace>(() => {
    const { view } = draft.get();
    return view ? openingPlace(view) : REVIEW;
  });
  // Someone sent to a field, by Review or by a supervisor's note, is not walked through the finished steps again.
  const [correcting, setCorrecting] = useState(place.fieldKey !== undefined);
  const [listsSteps, setListsSteps] = useState(false);
  const [submitError, setSubmitError] = useState<unknown>(null);
  const position = steps.findIndex(({ index }) => index === place.stepIndex);
  const step = steps[position];
  const previous = step ? steps[position - 1] : steps.at(-1);

  function go(to: FormPlace): void {
    Keyboard.dismiss();
    setListsSteps(false);
    setSubmitError(null);
    setPlace(to);
  }
  function correct(to: FormPlace): void {
    setCorrecting(true);
    go(to);
  }

  function walk(stepIndex: number): void {
    setCorrecting(false);
    go({ stepIndex });
  }

  function next(): void {
    const { view, form } = draft.get();
    const fault = checkForm(form).find(({ stepIndex }) => stepIndex === place.stepIndex);
    const following =
      correcting && view ? nextStepToCorrect({ ...view, form }, place.stepIndex) : steps[position + 1]?.index;
    if (fault) go({ stepIndex: fault.stepIndex, fieldKey: fault.field.key });
    else go(following === undefined ? REVIEW : { stepIndex: following });
  }
  async function leave(): Promise<void> {
    await draft.save();
    onLeave();
  }
  function back(): boolean {
    if (previous) walk(previous.index);
    else void leave();
    return true;
  }
  async function submit(): Promise<void> {
    if (await draft.save()) await onSubmit(submitJob(phone, jobId)).catch(setSubmitError);
  }
  const focused = useIsFocused();
  useEffect(() => {
    if (Platform.OS !== 'android' || !focused) return;
    const button = BackHandler.addEventListener('hardwareBackPress', back);
    return () => button.remove();
  });

  const error = failureText === null ? submitError : draft.get().failure;
  return (
    <Screen
      scroll={false}
      title={step ? word(step.title) : t('review.title')}
      subtitle={outletName}
      onClose={leave}
      bandContent={step && <StepProgress position={position} total={steps.length} />}
      actions={
        <IconButton color="onBand" icon={ListChecks} label={t('steps.title')} onPress={() => setListsSteps(true)} />
      }
      footer={
        <>
          <Button kind="secondary" label={t('common:back')} onPress={back} style={layout.sideAction} />
          {/* One button for both, so that a double tap on the last Next cannot submit. */}
          <Button
            label={t(step ? 'next' : 'review.submit')}
            disabled={!step && !isComplete}
            onPress={step ? next : submit}
            style={layout.mainAction}
          />
        </>
      }
    >
      {error !== null && <SaveFailure error={error} onRetry={failureText === null ? undefined : draft.save} />}
      {step ? (
        <StepPage key={step.index} place={place} showsFaults={place.fieldKey !== undefined} onGo={correct} />
      ) : (
        <ReviewPage onGo={correct} />
      )}
      {listsSteps && (
        <StepList steps={steps} onStep={walk} onReview={() => go(REVIEW)} onClose={() => setListsSteps(false)} />
      )}
      <UnsavedGuard unsaved={failureText !== null} />
    </Screen>
  );
}
