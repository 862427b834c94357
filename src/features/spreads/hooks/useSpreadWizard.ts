import { zodResolver } from '@hookform/resolvers/zod';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { ROUTES } from '@/constants/routes';
import type { CustomSpread } from '@/domain/entities/Spread';
import { getItemAt } from '@/domain/getItemAt';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSaveSpread } from '@/queries/spreads';
import { useServices } from '@/services/useServices';
import { showToast } from '@/state/toastStore';
import { wizardStrings } from '@/strings/spreads';

import { spreadFormSchema, type SpreadFormValues } from '../services/spreadFormSchema';
import { toSpreadContent } from '../services/spreadFormValues';

export const WIZARD_STEPS = ['name', 'layout', 'positions', 'techniques', 'review'] as const;

/** The fields that must be valid before the wizard advances from each step. */
const STEP_FIELDS: Record<(typeof WIZARD_STEPS)[number], (keyof SpreadFormValues)[]> = {
  name: ['name', 'purpose'],
  layout: ['layout'],
  positions: ['positionTexts'],
  techniques: ['excludedTechniques'],
  review: [],
};

export interface SpreadWizardOptions {
  initialValues: SpreadFormValues;
  /** The spread that saving replaces. Without it, saving adds a spread. */
  editedSpread?: CustomSpread;
}

export function useSpreadWizard({ initialValues, editedSpread }: SpreadWizardOptions) {
  const router = useRouter();
  const { clock, random } = useServices();
  const saving = useSaveSpread();
  // The id is fixed for the whole wizard, so that a double tap cannot make two spreads.
  const [spreadId] = useState(() => editedSpread?.id ?? random.createId());
  const [stepIndex, setStepIndex] = useState(0);
  const step = getItemAt(WIZARD_STEPS, stepIndex);
  const form = useForm({
    resolver: zodResolver(spreadFormSchema),
    mode: 'onChange',
    defaultValues: initialValues,
  });
  const leaveGuard = useLeaveGuard(
    form.formState.isDirty,
    stepIndex > 0 ? () => showStep(stepIndex - 1) : undefined,
  );

  function showStep(index: number) {
    Keyboard.dismiss();
    setStepIndex(index);
  }

  async function advanceStep() {
    if (await form.trigger(STEP_FIELDS[step], { shouldFocus: true })) showStep(stepIndex + 1);
  }

  function closeWizard() {
    router.dismissTo(editedSpread ? ROUTES.spread(spreadId) : ROUTES.spreads);
  }

  function finishWizard() {
    showToast(wizardStrings.saved);
    leaveGuard.disable();
    closeWizard();
  }

  const saveSpread = form.handleSubmit((values) => {
    const updatedAt = clock.getNow().getTime();
    const createdAt = editedSpread?.createdAt ?? updatedAt;
    saving.mutate(
      { ...toSpreadContent(values), id: spreadId, builtIn: false, createdAt, updatedAt },
      { onSuccess: finishWizard },
    );
  });

  return { form, step, stepIndex, leaveGuard, saving, advanceStep, saveSpread, closeWizard };
}
